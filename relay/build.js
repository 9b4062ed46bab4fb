import { build } from 'esbuild'
import { readFileSync } from 'node:fs'
import { parse } from 'node:path'

const { dependencies } = JSON.parse(readFileSync(new URL('package.json', import.meta.url), 'utf8'))
const { dir, name } = parse(process.argv[2] ?? 'dist/main.js')

// Each command becomes one file with the contract. The relay's libraries stay in node_modules, since some load files of
// their own. A path may be given in place of dist/main.js; the film data is found from anywhere in this package.
await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: { [name]: 'main.ts', check: 'check/main.ts' },
  outdir: dir,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external: Object.keys(dependencies).filter((name) => name !== '@va/contract'),
})
