/** HTML or SVG source in which all text has been escaped. */
export interface Markup {
  source: string;
}

type Content = Markup | string | number | undefined | false | readonly Content[];

function serializeContent(content: Content): string {
  if (content === undefined || content === false) return '';
  if (typeof content !== 'object') return String(content).replace(/[&<>"']/g, (match) => `&#${match.charCodeAt(0)};`);
  return 'source' in content ? content.source : content.map(serializeContent).join('');
}

/** A template tag that escapes every interpolated value, unless that value is itself `Markup`. */
export function markup(literals: TemplateStringsArray, ...values: Content[]): Markup {
  return { source: literals.map((literal, index) => literal + serializeContent(values[index])).join('') };
}
