import { build } from 'esbuild'
import { readFileSync } from 'node:fs'

const { dependencies } = JSON.parse(readFileSync(new URL('package.json', import.meta.url), 'utf8'))

// The relay and the contract become one file. The relay's libraries stay in node_modules, since some load files of
// their own. A path may be given in place of dist/main.js; the film data is found from anywhere in this package.
await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['main.ts'],
  outfile: process.argv[2] ?? 'dist/main.js',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external: Object.keys(dependencies).filter((name) => name !== '@va/contract'),
})
