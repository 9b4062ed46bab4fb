const babel = require('@babel/core')
const { transformSync } = require('esbuild')

const stripped = new Map()

/** React Native is written in Flow, which esbuild cannot read. */
function withoutFlow(code, filename) {
  const plugins = ['syntax-hermes-parser', 'transform-flow-enums', '@babel/transform-flow-strip-types']
  if (!stripped.has(code))
    stripped.set(code, babel.transformSync(code, { filename, plugins, configFile: false, babelrc: false }).code)
  return stripped.get(code)
}

/** Turns ES modules into CommonJS, many times faster than Babel would. */
exports.process = (source, path, { transformerConfig: { platform } }) => {
  const code =
    /node_modules\/@?react-native.*\.js$/.test(path) && source.includes('@flow') ? withoutFlow(source, path) : source
  return code !== source || /(^|[;}])\s*(import|export)\b/m.test(code)
    ? transformSync(code, {
        format: 'cjs',
        jsx: 'automatic',
        loader: /\.(tsx?)$/.exec(path)?.[1] ?? 'jsx',
        define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
        supported: { 'dynamic-import': false },
        ...(!path.includes('node_modules') && { sourcefile: path, sourcemap: 'inline' }),
      })
    : { code }
}
