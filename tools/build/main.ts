import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { expoExport } from './expoExport';

const app = fileURLToPath(new URL('../../apps/mobile', import.meta.url));
const NOT_SHIPPED = /(^|\/)(dev|test|tools)\//;
/** In every release bundle. Finding it shows that the source maps were really read. */
const RELEASE_MARKER = 'adapters/serverAddress.ts';

/** The project's own files in a platform's bundles. The source maps are then removed. */
function takeBundledSources(outputFolder: string, platform: string): string[] {
  const folder = join(app, outputFolder, '_expo/static/js', platform);
  return readdirSync(folder)
    .filter((file) => file.endsWith('.map'))
    .flatMap((file) => {
      const path = join(folder, file);
      const { sources } = JSON.parse(readFileSync(path, 'utf8')) as { sources: string[] };
      rmSync(path);
      return sources.map((source) => source.replaceAll('\\', '/'));
    })
    .filter((source) => !source.includes('node_modules/'));
}

function build(outputFolder: string, platforms: string[], options: string[] = []) {
  const platformOptions = platforms.flatMap((platform) => ['--platform', platform]);
  expoExport(app, ['--output-dir', outputFolder, ...platformOptions, ...options, '--source-maps']);
  for (const platform of platforms) {
    const sources = takeBundledSources(outputFolder, platform);
    const strays = sources.filter((source) => NOT_SHIPPED.test(source));
    if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}.`);
    if (!sources.some((source) => source.endsWith(RELEASE_MARKER))) {
      throw new Error(`The ${platform} bundle lacks ${RELEASE_MARKER}.`);
    }
    console.log(`${platform}: ${sources.length} source files, none from dev/, test/ or tools/.`);
  }
}

// React Native ships no Hermes compiler for Linux on Arm.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
build('dist/web', ['web']);
if (!process.argv.includes('--web')) {
  build('dist/phone', ['ios', 'android'], hasHermesCompiler ? [] : ['--no-bytecode']);
}
