import escapeHtml from 'escape-html';

export interface Markup {
  source: string;
}

export type Content = Markup | string | number | false | undefined | readonly Content[];

function sourceOf(content: Content): string {
  if (content === undefined || content === false) return '';
  if (typeof content !== 'object') return escapeHtml(String(content));
  return 'source' in content ? content.source : content.map(sourceOf).join('');
}

/** Everything put into it is escaped unless this same tag made it, so a user's text can only be text. */
export const markup = (literals: TemplateStringsArray, ...contents: Content[]): Markup => ({
  source: literals.map((literal, i) => literal + sourceOf(contents[i])).join(''),
});

export const headRow = (headings: readonly Content[]): Markup =>
  markup`<tr>${headings.map((heading) => markup`<th scope="col">${heading}</th>`)}</tr>`;

/** The first cell names the row. */
export const row = ([name, ...cells]: readonly Content[]): Markup =>
  markup`<tr><th scope="row">${name}</th>${cells.map((cell) => markup`<td>${cell}</td>`)}</tr>`;

export const table = (kind: string, headings: readonly Content[], rows: readonly Content[][]): Markup =>
  markup`<table class="${kind}"><thead>${headRow(headings)}</thead><tbody>${rows.map(row)}</tbody></table>`;
