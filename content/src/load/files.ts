import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Reads UTF-8 text without its BOM, with LF line endings. */
export function readTextFile(file: string): string {
  return new TextDecoder('utf-8', { fatal: true })
    .decode(readFileSync(file))
    .replaceAll('\r\n', '\n');
}

/** Lists the files with `extension` below `<root>/<subdirectory>` of each root, sorted by path. */
export function listFiles(rootDirectories: string[], subdirectory: string, extension: string) {
  return rootDirectories
    .map((root) => path.join(root, subdirectory))
    .filter((directory) => existsSync(directory))
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true, encoding: 'utf8' })
        .filter((name) => name.endsWith(extension))
        .sort()
        .map((name) => path.join(directory, name)),
    );
}

export function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex').slice(0, 12);
}
