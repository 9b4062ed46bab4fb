const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['test/native'],
  cacheDirectory: '<rootDir>/.cache/jest',
  testEnvironment: '<rootDir>/test/native/support/environment.cjs',
  setupFilesAfterEnv: ['<rootDir>/test/native/support/mockNativeCode.ts'],
  transform: {
    // These need their `jest.mock` calls hoisted.
    '/(node_modules/@react-native/jest-preset|test/native)/.*\\.[jt]sx?$': [
      'babel-jest',
      { configFile: './app/babel.config.js', caller: { name: 'metro', bundler: 'jest', platform } },
    ],
    '\\.m?[jt]sx?$': ['<rootDir>/test/native/support/quickTransform.cjs', { platform }],
  },
  transformIgnorePatterns: ['/Renderer/implementations/'],
})

// One process loads the relay and strips React Native's types once, for both platforms.
export default { projects: ['ios', 'android'].map(project), maxWorkers: 1, testTimeout: 180_000 }
