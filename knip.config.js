const platformFiles = '**/*.{web,native}.{ts,tsx}'

export default {
  workspaces: {
    '.': { entry: ['bench/records/page/*.{js,ts}', 'bench/jitless/time*.ts'] },
    app: { entry: ['main.tsx', platformFiles] },
    relay: { entry: ['main.ts', 'check/main.ts'] },
    dev: { entry: ['main.tsx', platformFiles] },
  },
  // The peers have a package of their own, which `npm ci` does not install.
  ignore: ['bench/peers/**'],
  ignoreExportsUsedInFile: { type: true },
  // These use the libraries of the part that they run, and Expo brings its own Babel preset.
  ignoreIssues: { '{bench,dev,test}/**': ['unlisted'], '**/*.config.js': ['unlisted'] },
}
