import { existsSync, readFileSync, realpathSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

export interface Manifest {
  name: string;
  license?: string;
  private?: boolean;
  dependencies?: Record<string, string>;
}

/** Build tools of Expo and React Native. They and their dependencies are skipped. */
const BUILD_TOOL_PATTERNS = [
  /^@babel\/(?!runtime$)/,
  /^@expo\/(cli|config|env|fingerprint|image-utils|json-file|local-build|metro-config|metro$|plist)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^@(types|testing-library|tailwindcss)\//,
  /^(babel-|lightningcss|metro-source-map|expo-modules-autolinking|hermes-compiler)/,
  /^(tailwindcss|typescript|yargs)$/,
];

function findPackageDirectory(name: string, dependentDirectory: string): string {
  const searchPaths = createRequire(join(dependentDirectory, 'package.json')).resolve.paths(
    `${name}/package.json`,
  );
  const directory = searchPaths?.map((path) => join(path, name)).find(existsSync);
  if (!directory) throw new Error(`Cannot find "${name}" from ${dependentDirectory}. Run npm ci.`);
  return realpathSync(directory);
}

/** The package in `rootDirectory` and its transitive runtime dependencies, keyed by directory. */
export function listRuntimePackages(rootDirectory: string): Map<string, Manifest> {
  const manifests = new Map<string, Manifest>();

  function visitPackage(directory: string): void {
    if (manifests.has(directory)) return;
    const manifest: Manifest = JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'));
    manifests.set(directory, manifest);
    for (const name of Object.keys(manifest.dependencies ?? {})) {
      const isBuildTool = BUILD_TOOL_PATTERNS.some((pattern) => pattern.test(name));
      if (!isBuildTool) visitPackage(findPackageDirectory(name, directory));
    }
  }

  visitPackage(rootDirectory);
  return manifests;
}
