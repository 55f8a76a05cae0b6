import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { LicenceGroup } from '@/components/settings/licenceGroup';
import { listRuntimePackages } from './dependencies';

const APP_DIRECTORY = fileURLToPath(new URL('../../apps/mobile', import.meta.url));
const LICENCE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;
const FONT_LICENCE_FILES = { Fraunces: 'Fraunces-OFL.txt', 'IBM Plex Mono': 'IBMPlexMono-OFL.txt' };

/** Joins the hard-wrapped lines of each paragraph, so that the text reflows on a phone. */
function readLicenceText(path: string): string {
  const paragraphs = readFileSync(path, 'utf8')
    .trim()
    .split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.replace(/\s+/g, ' ').trim()).join('\n\n');
}

const fontNotices = Object.entries(FONT_LICENCE_FILES).map(([name, fileName]) => ({
  name,
  licence: 'OFL-1.1',
  text: readLicenceText(join(APP_DIRECTORY, 'assets/fonts', fileName)),
}));

const packageNotices = [...listRuntimePackages(APP_DIRECTORY)]
  .filter(([, manifest]) => !manifest.private)
  .map(([directory, { name, license }]) => ({
    name,
    licence: license ?? null,
    text: readdirSync(directory)
      .filter((fileName) => LICENCE_FILE_PATTERN.test(fileName))
      .map((fileName) => readLicenceText(join(directory, fileName)))
      .join('\n\n'),
  }));

const notices = [...fontNotices, ...packageNotices].sort((a, b) =>
  a.name.localeCompare(b.name, 'en'),
);
const groups = new Map<string, LicenceGroup>();
for (const { name, licence, text } of notices) {
  const key = `${licence} ${text}`;
  const group = groups.get(key) ?? { names: [], licence, text };
  if (!group.names.includes(name)) group.names.push(name);
  groups.set(key, group);
}

const json = JSON.stringify([...groups.values()], null, 2);
writeFileSync(join(APP_DIRECTORY, 'assets/licences.json'), `${json}\n`);
console.log(`Wrote ${groups.size} licence texts for ${notices.length} packages and fonts.`);
