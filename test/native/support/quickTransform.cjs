const { transformSync } = require('esbuild')

/** Turns ES modules into CommonJS, many times faster than Babel would. */
exports.process = (code, path, { transformerConfig: { platform } }) =>
  /(^|[;}])\s*(import|export)\b/m.test(code)
    ? transformSync(code, {
        format: 'cjs',
        jsx: 'automatic',
        loader: /\.(tsx?)$/.exec(path)?.[1] ?? 'jsx',
        define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
        supported: { 'dynamic-import': false },
        ...(!path.includes('node_modules') && { sourcefile: path, sourcemap: 'inline' }),
      })
    : { code }
