const { transformSync } = require('esbuild')

/** Turns a library's ES modules into CommonJS, many times faster than Babel would. */
exports.process = (code, path) =>
  /(^|[;}])\s*(import|export)\b/m.test(code)
    ? transformSync(code, { format: 'cjs', jsx: 'automatic', loader: /\.(tsx?)$/.exec(path)?.[1] ?? 'jsx' })
    : { code }
