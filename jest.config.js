const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['test/native'],
  cacheDirectory: '<rootDir>/.cache/jest',
  testEnvironment: '<rootDir>/test/native/support/environment.cjs',
  setupFilesAfterEnv: ['<rootDir>/test/native/support/mockNativeCode.ts'],
  transform: {
    // React Native is written in Flow, and the tests need their `jest.mock` calls hoisted.
    '/(node_modules/@?react-native|test/native)/.*\\.[jt]sx?$': [
      'babel-jest',
      { configFile: './app/babel.config.js', caller: { name: 'metro', bundler: 'jest', platform } },
    ],
    '\\.m?[jt]sx?$': ['<rootDir>/test/native/support/quickTransform.cjs', { platform }],
  },
  transformIgnorePatterns: ['/Renderer/implementations/'],
})

export default { projects: ['ios', 'android'].map(project), maxWorkers: 2, testTimeout: 180_000 }
