const ours = '^(app|bench|contract|dev|relay|test)/'

/** `from` may import its own folder, libraries and `allowed`; nothing else of ours. */
const only = (name, from, ...allowed) => ({
  name,
  severity: 'error',
  from: { path: `^(${from})` },
  to: { path: ours, pathNot: ['^$1', '/node_modules/', ...allowed.map((path) => `^${path}`)] },
})
const never = (name, from, to) => ({ name, severity: 'error', from, to })

const belowFeatures = ['contract/', 'app/(ui|kit|format|data|assets)/', 'app/ports\\.ts']
const deviceLibraries =
  'node_modules/(expo-(?!status-bar)|@op-engineering|react-native-maps|leaflet|posthog|@react-native-community/datetimepicker)'

export default {
  forbidden: [
    never('no-cycles', {}, { circular: true }),
    only('contract-stands-alone', 'contract/'),
    never('contract-has-no-react', { path: '^contract/' }, { path: 'node_modules/react' }),
    never('no-node-in-the-app', { path: '^(app|contract)/.*\\.tsx?$' }, { dependencyTypes: ['core'] }),

    only('app-keeps-to-its-side', 'app/', 'contract/'),
    only('format-is-pure', 'app/format/', 'contract/'),
    only('ui-stands-alone', 'app/ui/', 'app/format/'),
    only('kit-needs-no-stores', 'app/kit/', 'contract/', 'app/(ui|format|assets)/', 'app/ports\\.ts'),
    only(
      'data-and-device-know-only-ports',
      'app/data/|app/device/',
      'contract/',
      'app/(format|assets/sounds)/',
      'app/ports\\.ts',
    ),
    only('host-knows-no-feature', 'app/host/', ...belowFeatures),
    only('features-are-independent', 'app/features/[^/]+/', 'app/host/', ...belowFeatures),
    never(
      'only-entry-points-choose-devices',
      { path: '^app/', pathNot: '^app/(device/|main\\.)' },
      { path: '^app/device/' },
    ),
    never(
      'only-device-imports-device-libraries',
      { path: '^app/.*\\.tsx?$', pathNot: '^app/device/' },
      { path: deviceLibraries },
    ),

    only('relay-keeps-to-its-side', 'relay/', 'contract/'),
    only(
      'relay-features-are-independent',
      'relay/(?:auth|films|referral|tools|limits)/',
      'contract/',
      'relay/(http/|database/|messageOf)',
    ),
    only('ask-uses-tools-and-films', 'relay/ask/', 'contract/', 'relay/(http|tools|films)/'),
    never('only-entry-points-choose-adapters', { path: '^relay/createRelay' }, { path: '^relay/adapters/' }),
  ],
  options: {
    exclude: ['\\.test\\.tsx?$', '^(app|relay)/dist/'],
    doNotFollow: 'node_modules',
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
}
