const DYNAMIC_IMPORT_PLUGIN = 'babel-plugin-dynamic-import-node';
const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

// The pure suites skip the React Native presets, whose start-up takes many seconds.
const nodeProject = {
  displayName: 'node',
  testMatch: ['<rootDir>/test/**/*.test.ts'],
  testPathIgnorePatterns: ['<rootDir>/test/native/'],
  moduleNameMapper,
  setupFiles: ['<rootDir>/test/support/setup-node.ts'],
  transform: {
    '\\.(ts|m?js)$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: [
          DYNAMIC_IMPORT_PLUGIN,
          '@babel/plugin-transform-export-namespace-from',
          '@babel/plugin-transform-modules-commonjs',
        ],
      },
    ],
  },
  transformIgnorePatterns: ['/node_modules/(?!(@exodus/bytes|ensure-string)/)'],
};

const ESM_PACKAGES = ['@exodus', '@shopify', 'd3-', 'ensure-string', 'internmap', 'lucide', 'victory-native'];

function createPhoneProject(platform) {
  const { transform, transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, babelOptions] = transform['\\.[jt]sx?$'];
  const babelTransform = [babelJest, { ...babelOptions, plugins: [DYNAMIC_IMPORT_PLUGIN] }];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
    testEnvironment: '<rootDir>/test/native/support/environment.js',
    resolver: '<rootDir>/test/native/support/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/native/support/setup.ts'],
    transform: { '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) => pattern.replace('.pnpm', ESM_PACKAGES.join('|'))),
  };
}

module.exports = {
  projects: [nodeProject, createPhoneProject('ios'), createPhoneProject('android')],
  // The default leaves one core idle, which is half of a small machine.
  maxWorkers: '100%',
  testTimeout: 180_000,
};
