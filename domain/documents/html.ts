import { escape } from 'es-toolkit';

/** Markup that is already safe. Anything else that goes into `html` is escaped. */
export class Markup {
  readonly source: string;

  constructor(source: string) {
    this.source = source;
  }
}

type Part = Markup | string | number | false | null | undefined | Part[];

function write(part: Part): string {
  if (Array.isArray(part)) {
    return part.map(write).join('');
  }
  if (part instanceof Markup) {
    return part.source;
  }
  return part || part === 0 ? escape(String(part)) : '';
}

export const html = (strings: TemplateStringsArray, ...parts: Part[]) =>
  new Markup(strings.map((string, index) => string + write(parts[index])).join(''));
