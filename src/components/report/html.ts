/** Markup that is safe to insert into a document. */
export interface Html {
  markup: string;
}

export type HtmlContent = Html | string | number | false | null | undefined | HtmlContent[];

function renderContent(content: HtmlContent): string {
  if (content === false || content === null || content === undefined) return '';
  if (Array.isArray(content)) return content.map(renderContent).join('');
  if (typeof content === 'object') return content.markup;
  return String(content)
    .replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`)
    .replace(/\n/g, '<br>');
}

/** A template tag that escapes every value that is not itself `Html`, and keeps its line breaks. */
export function html(literals: TemplateStringsArray, ...values: HtmlContent[]): Html {
  const parts = literals.map((literal, index) => literal + renderContent(values[index]));
  return { markup: parts.join('') };
}
