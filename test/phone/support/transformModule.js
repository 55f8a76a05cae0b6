const path = require('node:path');
const { transformSync } = require('esbuild');

const LOADERS = { '.ts': 'ts', '.tsx': 'tsx' };

module.exports = {
  process(source, filePath, { config }) {
    const { code } = transformSync(source, {
      format: 'cjs',
      loader: LOADERS[path.extname(filePath)] ?? 'jsx',
      jsx: 'automatic',
      define: { 'process.env.EXPO_OS': JSON.stringify(config.haste.defaultPlatform) },
      tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
    });
    return { code };
  },
};
