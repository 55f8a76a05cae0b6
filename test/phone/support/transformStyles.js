const { execFileSync } = require('node:child_process');
const { randomUUID } = require('node:crypto');
const path = require('node:path');
const { cssToReactNativeRuntime } = require('react-native-css-interop/css-to-rn');

/** Compiles the app's classes to native styles, as NativeWind's Metro plugin does. */
module.exports = {
  // The output depends on every component's classes, so it is never reused.
  getCacheKey: () => randomUUID(),
  process(_source, filePath, { config }) {
    const css = execFileSync(
      process.execPath,
      [require.resolve('tailwindcss/lib/cli'), '--input', filePath],
      {
        cwd: path.dirname(filePath),
        env: { ...process.env, NATIVEWIND_OS: config.haste.defaultPlatform },
        stdio: 'pipe',
      },
    );
    const options = { inlineRem: 16, ignorePropertyWarningRegex: ['^--tw-'] };
    const styles = JSON.stringify(cssToReactNativeRuntime(css, options));
    return {
      code: `
        require('react-native-css-interop/dist/runtime/components');
        module.exports = ${styles};
        require('react-native-css-interop').StyleSheet.registerCompiled(module.exports);`,
    };
  },
};
