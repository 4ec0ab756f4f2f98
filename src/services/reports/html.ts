const ENTITY_BY_CHARACTER: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** Markup that is safe to embed. Only the `html` tag makes it. */
class Markup {
  constructor(readonly source: string) {}
}

export type { Markup };

/** `false`, `null` and `undefined` render nothing, as in JSX. */
export type Content = Markup | string | number | false | null | undefined | readonly Content[];

function serializeContent(content: Content): string {
  if (content instanceof Markup) {
    return content.source;
  }
  if (Array.isArray(content)) {
    return content.map(serializeContent).join('');
  }
  if (content === false || content == null) {
    return '';
  }
  return String(content).replace(/[&<>"']/g, (character) => ENTITY_BY_CHARACTER[character] ?? '');
}

/** A template tag that escapes every value, except the results of other `html` templates. */
export function html(strings: TemplateStringsArray, ...values: Content[]): Markup {
  return new Markup(strings.map((text, index) => text + serializeContent(values[index])).join(''));
}

/** Renders text that a user typed, with its own line breaks and writing direction. */
export function renderUserText(text: string | null | undefined): Content {
  return text ? html`<bdi dir="auto">${text}</bdi>` : null;
}
