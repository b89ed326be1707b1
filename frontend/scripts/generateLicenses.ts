import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

import markupManifest from '../../packages/markup/package.json';
import appManifest from '../package.json';

const MODULES_DIRECTORY = '../node_modules';
const FONT_LICENSE_FILES = {
  'M PLUS 1p': `${MODULES_DIRECTORY}/@expo-google-fonts/m-plus-1p/LICENSE_FONT`,
  'Noto Serif JP': 'assets/fonts/NotoSerifJP-OFL.txt',
};

/** Joins hard-wrapped lines, so that the text wraps to a phone's width. */
function readLicenseText(file: string): string {
  const paragraphs = readFileSync(file, 'utf8')
    .trim()
    .split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.replace(/\s+/g, ' ').trim()).join('\n\n');
}

function describePackage(name: string) {
  const directory = `${MODULES_DIRECTORY}/${name}`;
  const { license } = JSON.parse(readFileSync(`${directory}/package.json`, 'utf8')) as {
    license: string;
  };
  const fileName = readdirSync(directory).find((candidate) => /^licen[sc]e/i.test(candidate));
  return {
    name,
    license,
    text: fileName
      ? readLicenseText(`${directory}/${fileName}`)
      : `${name} is distributed under the ${license} licence.`,
  };
}

const packageNames = Object.keys({
  ...appManifest.dependencies,
  ...markupManifest.dependencies,
}).filter((name) => !name.startsWith('@konin-biyori/'));
const licenses = [
  ...Object.entries(FONT_LICENSE_FILES).map(([name, file]) => ({
    name,
    license: 'OFL-1.1',
    text: readLicenseText(file),
  })),
  ...packageNames.sort().map(describePackage),
];
writeFileSync('assets/licenses.json', `${JSON.stringify(licenses, null, 2)}\n`);
