import { markup } from './markup';

/** Black and greys only. Kinds of time differ in height as well as tone, so they survive a photocopy. */
export const STYLE_ELEMENT = markup`<style>
@page { size: A4; margin: 14mm; @bottom-right { content: "Page " counter(page) " of " counter(pages); font: 8pt sans-serif; }
  @bottom-left { content: "Lulltide is not a medical device."; font: 8pt sans-serif; } }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; color: #000; background: #fff; font: 10pt/1.35 -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif; font-variant-numeric: tabular-nums; }
h1, h2, h3, p { margin: 0; }
h1 { font-size: 18pt; }
h2 { margin-bottom: 5pt; padding-bottom: 2pt; border-bottom: 1pt solid #000; font-size: 12.5pt; break-after: avoid; }
h3 { font-size: 10pt; }
bdi { overflow-wrap: anywhere; }
section { margin-top: 14pt; }
.avoid-break, tr { break-inside: avoid; page-break-inside: avoid; }
.space-between { display: flex; justify-content: space-between; align-items: baseline; }
.brand { font-size: 12pt; font-weight: 700; }
.name { margin-top: 6pt; font-size: 14pt; font-weight: 700; }
.notice { margin-top: 8pt; padding: 6pt 8pt; border: 1pt solid #000; border-radius: 4pt; }
.note { margin: 4pt 0; color: #333; font-size: 9pt; }
.tiles { display: flex; margin: 7pt -3pt 4pt; }
.tile { flex: 1; margin: 0 3pt; padding: 6pt 8pt; border-radius: 4pt; background: #f0f0f0; font-size: 9pt; }
.tile strong { display: block; font-size: 15pt; white-space: nowrap; }
table { width: 100%; border-collapse: collapse; }
th, td { padding: 2.5pt 8pt 2.5pt 0; border-bottom: 0.5pt solid #bbb; text-align: left; vertical-align: top; }
th:last-child, td:last-child { padding-right: 0; }
thead th { border-bottom-color: #000; font-size: 9pt; vertical-align: bottom; }
tbody th { font-weight: 400; white-space: nowrap; }
.facts th, .totals tr > :first-child { width: 36%; }
.days td { white-space: nowrap; }
.days tr > :nth-child(2) { width: 37%; vertical-align: middle; }
.days thead tr > :nth-child(2) { vertical-align: bottom; }
.days tr > :nth-child(n + 3), .totals tr > :nth-child(n + 2) { text-align: right; }
.feeds tr > :nth-child(-n + 2) { width: 1%; padding-right: 14pt; }
.feeds b { font-weight: 600; white-space: nowrap; }
.alarm { padding: 2pt 0 4pt; border-top: 0.5pt solid #bbb; }
.alarm svg + p { margin-top: 2pt; }
.legend svg { display: inline-block; width: 14pt; height: 9pt; margin-right: 3pt; vertical-align: -1pt; }
.legend span { margin-right: 12pt; white-space: nowrap; }
svg { display: block; width: 100%; overflow: visible; }
svg text { fill: #333; font-size: 8.5px; }
.strip { height: 10pt; }
.line { fill: none; stroke: #000; stroke-width: 0.7; stroke-linejoin: round; stroke-linecap: round; }
.grid { stroke: #ccc; stroke-width: 0.5; }
.limit { stroke: #000; stroke-width: 0.7; stroke-dasharray: 3 3; }
.shade { fill: #e2e2e2; }
.range { fill: #999; }
footer { margin-top: 14pt; border-top: 0.5pt solid #bbb; }
</style>`;
