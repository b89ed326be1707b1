import { FAILSAFE_SCHEMA, load } from 'js-yaml';

export type SourceRecord = { value: unknown; line: number };

/** Every scalar stays a string, so that an unquoted `0.50` or `true` keeps its spelling. */
export function parseYaml(text: string): unknown {
  return load(text, { schema: FAILSAFE_SCHEMA });
}

export function parseYamlList(text: string): SourceRecord[] {
  const values = parseYaml(text);
  if (!Array.isArray(values)) throw new Error('the file must hold a YAML list');
  const startLines = text
    .split('\n')
    .flatMap((line, index) => (/^-( |$)/.test(line) ? [index + 1] : []));
  return values.map((value: unknown, index) => ({ value, line: startLines[index] ?? 1 }));
}

/** Parses YAML front matter, and adds the text after it as `body`. */
export function parseFrontMatter(text: string): SourceRecord[] {
  const [, header, body = ''] = /^\s*--- *\n(.*?)\n--- *\n(.*)$/s.exec(text) ?? [];
  if (header === undefined) {
    throw new Error('the file must start with front matter between "---" lines');
  }
  return [{ value: { ...(parseYaml(header) as object), body }, line: 1 }];
}
