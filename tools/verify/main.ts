import { existsSync, readdirSync } from 'node:fs';
import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import type { Suite } from './suite';

function fail(...lines: string[]): never {
  console.error(lines.join('\n'));
  process.exit(1);
}

const suiteNames = readdirSync(new URL('suites', import.meta.url)).map((file) =>
  basename(file, '.ts'),
);
const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { out: { type: 'string' } },
});
const [suiteName, givenPath] = positionals;
if (!suiteNames.includes(suiteName) || !givenPath) {
  fail(`Usage: npm run verify -- <${suiteNames.join('|')}> PATH [--out FILE]`);
}

// npm runs scripts from the project's root, but paths are meant from where the user stands.
const fromCaller = (path: string) => resolve(process.env.INIT_CWD ?? '.', path);
const path = fromCaller(givenPath);
if (!existsSync(path)) fail(`${givenPath} does not exist.`);

const { verify } = (await import(`./suites/${suiteName}.ts`)) as { verify: Suite };
const { caseCount, misses } = await verify({ path, out: values.out && fromCaller(values.out) });
const problems =
  caseCount === 0 && misses.length === 0 ? [`No case found in ${givenPath}.`] : misses;
for (const problem of problems) console.error(`FAILED ${problem}`);
process.exitCode = problems.length > 0 ? 1 : 0;
