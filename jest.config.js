// Jest runs the screen tests, once as each phone. Everything else runs on node:test.
const UNTRANSPILED =
  '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|gifted-charts|standard-navigation|d3-dsv|@exodus';

export default {
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['<rootDir>/test/screens/**/*.test.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/jestSetup.js'],
    // As Metro does, so that the tests run what the React Compiler makes for Hermes.
    transform: {
      '\\.m?[jt]sx?$': [
        'babel-jest',
        {
          caller: {
            name: 'metro',
            bundler: 'jest',
            platform,
            engine: 'hermes',
            supportsReactCompiler: true,
          },
          plugins: ['@babel/plugin-transform-dynamic-import'],
        },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED})`],
  })),
};
