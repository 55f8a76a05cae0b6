const path = require('node:path');

const resolveSupportFile = (name) => require.resolve(`./support/${name}`);

/** These contain Flow, worklets or `jest.mock` calls. esbuild transforms all others far faster. */
const BABEL_PACKAGES = [
  '@gorhom',
  '@react-native',
  '@react-native-community',
  'jest-expo',
  'react-native',
  'react-native-gesture-handler',
  'react-native-reanimated',
  'react-native-worklets',
].join('|');

function createProject(platform) {
  const { snapshotResolver, watchPlugins, ...preset } = require(
    `jest-expo/${platform}/jest-preset`,
  );
  const sourcePattern = '\\.[jt]sx?$';
  const [babelJest, babelOptions] = preset.transform[sourcePattern];
  return {
    ...preset,
    rootDir: path.join(__dirname, '../..'),
    roots: [__dirname],
    testMatch: ['**/*.native.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/apps/mobile/src/$1',
      // Jest has no XMLHttpRequest, and takes the `require` export where Metro takes `import`.
      '^axios$': require.resolve('axios'),
      '^three$': path.join(path.dirname(require.resolve('three')), 'three.module.js'),
    },
    transform: {
      [`/node_modules/(?!(${BABEL_PACKAGES})/).*\\.m?[jt]sx?$`]:
        resolveSupportFile('transformModule'),
      '\\.css$': resolveSupportFile('transformStyles'),
      '\\.(bin|pbf|pmtiles)$': resolveSupportFile('transformAsset'),
      ...preset.transform,
      [sourcePattern]: [
        babelJest,
        {
          ...babelOptions,
          configFile: require.resolve('@fellglow/mobile/babel.config'),
          plugins: [resolveSupportFile('metroSyntaxPlugin')],
        },
      ],
    },
    transformIgnorePatterns: [
      '\\.cjs$',
      '/react-native-(reanimated|worklets)/plugin/',
      '/@react-native/babel-preset/',
    ],
    // Looking up a global in Jest's sandbox is slow enough to dominate the terrain code.
    sandboxInjectedGlobals: ['Infinity', 'Math', 'Number'],
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [resolveSupportFile('nativeMocks.ts')],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: resolveSupportFile('startServer'),
  maxWorkers: 2,
  // Nothing is asserted by time: this only ends a test that hangs.
  testTimeout: 300_000,
};
