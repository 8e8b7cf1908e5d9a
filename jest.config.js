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
        plugins: ['@babel/plugin-transform-export-namespace-from', '@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
  transformIgnorePatterns: ['/node_modules/(?!(@exodus/bytes|ensure-string)/)'],
};

module.exports = { projects: [nodeProject], testTimeout: 120_000 };
