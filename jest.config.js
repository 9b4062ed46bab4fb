/** The libraries that hold Flow or rely on Expo's Babel preset. */
const needsBabel = 'react-native/|@react-native|@?expo'

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['test/native'],
  cacheDirectory: '<rootDir>/.cache/jest',
  testEnvironment: '<rootDir>/test/native/support/environment.cjs',
  setupFilesAfterEnv: ['<rootDir>/test/native/support/mockNativeCode.ts'],
  transform: {
    [`/node_modules/(?!${needsBabel}).*\\.m?[jt]sx?$`]: '<rootDir>/test/native/support/quickTransform.cjs',
    '\\.[jt]sx?$': [
      'babel-jest',
      { configFile: './app/babel.config.js', caller: { name: 'metro', bundler: 'jest', platform } },
    ],
  },
  transformIgnorePatterns: ['/Renderer/implementations/'],
})

export default { projects: ['ios', 'android'].map(project), maxWorkers: 2, testTimeout: 180_000 }
