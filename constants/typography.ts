import type { TextStyle } from 'react-native';

export const TYPOGRAPHY = {
  overline: { fontSize: 12, lineHeight: 16, fontWeight: '600', letterSpacing: 0.5, textTransform: 'uppercase' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  footnote: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  label: { fontSize: 16, lineHeight: 21, fontWeight: '500' },
  button: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  section: { fontSize: 20, lineHeight: 25, fontWeight: '700' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  largeTitle: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  alarmTitle: { fontSize: 36, lineHeight: 42, fontWeight: '700' },
  alarmReading: { fontSize: 72, lineHeight: 80, fontWeight: '300' },
  liveReading: { fontSize: 104, lineHeight: 112, fontWeight: '300' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Text follows the phone's text size up to 200%. Styles that are large already grow less, so that words stay whole. */
export function getMaxFontScale(variant: TextVariant): number {
  const { fontSize } = TYPOGRAPHY[variant];
  if (fontSize >= TYPOGRAPHY.alarmTitle.fontSize) return 1.2;
  return fontSize >= TYPOGRAPHY.section.fontSize ? 1.5 : 2;
}
