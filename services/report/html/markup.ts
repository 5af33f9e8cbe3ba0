import { escape } from 'html-escaper';

/** HTML that is already escaped. Only `markup` creates it. */
export interface Markup {
  readonly source: string;
}

/** `false` and null render as nothing. */
export type Content = Markup | string | number | false | null | readonly Content[];

function renderContent(content: Content): string {
  if (content === false || content === null) return '';
  if (typeof content !== 'object') return escape(String(content));
  return 'source' in content ? content.source : content.map(renderContent).join('');
}

/** A template tag that escapes every interpolated string, so that users' text cannot become markup. */
export function markup(literals: TemplateStringsArray, ...contents: Content[]): Markup {
  return { source: literals.reduce((source, literal, index) => source + renderContent(contents[index - 1]) + literal) };
}

/** Isolates `text` from its surroundings, so that right-to-left text does not reorder them. */
export function renderUserText(text: string): Markup {
  return markup`<bdi>${text}</bdi>`;
}

export function renderSection(title: string, body: Content, { canSplit = false } = {}): Markup {
  return markup`<section class="${canSplit ? '' : 'avoid-break'}"><h2>${title}</h2>${body}</section>`;
}

export function renderNote(text: Content): Markup {
  return markup`<p class="note">${text}</p>`;
}

/** The first cell of each row is its heading. */
export function renderTable(className: string, headings: Content[], rows: Content[][]): Markup {
  const headingRow = markup`<tr>${headings.map((heading) => markup`<th scope="col">${heading}</th>`)}</tr>`;
  const bodyRows = rows.map(
    ([heading, ...cells]) =>
      markup`<tr><th scope="row">${heading}</th>${cells.map((cell) => markup`<td>${cell}</td>`)}</tr>`,
  );
  return markup`<table class="${className}">${headings.length > 0 && markup`<thead>${headingRow}</thead>`}<tbody>${bodyRows}</tbody></table>`;
}
