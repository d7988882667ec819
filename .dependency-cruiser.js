const TESTS = '\\.test\\.tsx?$|/testing/';

const PURE = 'text|sampling|en15259|input|library|calculation|editor';

/** Lowest first. A folder imports only from those before it, types included, so they form no cycle. */
const SERVICE_FOLDERS = [
  'text',
  'timing',
  'platform',
  'storage',
  'sampling',
  'en15259',
  'drawing',
  'input',
  'library',
  'calculation',
  'runs',
  'settings',
  'editor',
  'instruments',
  'reports',
  'browser',
  'help',
  'export',
  'backup',
];

const forbid = (name, from, to) => ({
  name,
  severity: 'error',
  from: {pathNot: TESTS, ...from},
  to,
});

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, {circular: true, viaOnly: {dependencyTypesNot: ['type-only']}}),
    forbid(
      'no-development-packages',
      {path: '^(src/|App|index)'},
      {dependencyTypes: ['npm-dev', 'npm-no-pkg', 'npm-unknown'], pathNot: '^node_modules/@types/'},
    ),
    ...SERVICE_FOLDERS.map((folder, place) =>
      forbid(
        `${folder}-imports-only-lower-service-folders`,
        {path: `^src/services/${folder}/`},
        {path: `^src/services/(?!(${SERVICE_FOLDERS.slice(0, place + 1).join('|')})/)`},
      ),
    ),
    forbid(
      'service-folders-are-listed',
      {path: `^src/services/(?!(${SERVICE_FOLDERS.join('|')})/)[^/]+/`},
      {},
    ),
    forbid('services-are-lowest', {path: '^src/services'}, {path: '^src/(?!services)'}),
    forbid(
      'components-below-screens',
      {path: '^src/components'},
      {path: '^src/(screens|navigation)'},
    ),
    forbid(
      'components-are-pure',
      {path: '^src/components'},
      {
        path: `^src/services/(?!(${PURE}|drawing|runs)/)`,
        dependencyTypesNot: ['type-only'],
      },
    ),
    forbid(
      'screens-take-only-route-types',
      {path: '^src/screens'},
      {path: '^src/navigation', dependencyTypesNot: ['type-only']},
    ),
    forbid(
      'maths-runs-under-plain-node',
      {path: '^src/services/(sampling|en15259|text)/'},
      {pathNot: '^src/services/(sampling|en15259|text)/|node_modules/zod/'},
    ),
    forbid(
      'drawings-are-pure',
      {path: '^src/services/drawing/'},
      {pathNot: '^src/services/(drawing|sampling|en15259|text)/'},
    ),
    forbid(
      'records-are-pure',
      {path: '^src/services/(input|library|calculation|editor)/'},
      {path: `^src/services/(?!(${PURE})/|storage/stamps)`, dependencyTypesNot: ['type-only']},
    ),
    forbid(
      'storage-knows-no-record-type',
      {path: '^src/services/storage/'},
      {path: '^src/services/(?!storage/|text/|platform/types)'},
    ),
    forbid(
      'only-platform-touches-the-device',
      {path: '^src/', pathNot: `${TESTS}|^src/services/platform/`},
      {
        path: 'node_modules/(@react-native-async-storage|@react-native-documents|@sayem314|idb-keyval|react-native-(fs|share|permissions|wifi-reborn|network-info))/',
      },
    ),
    forbid(
      'app-stands-alone',
      {path: '^(src/|App|index)'},
      {path: `^(simulator|web|e2e|bench)/|${TESTS}`},
    ),
  ],
  options: {
    doNotFollow: {path: 'node_modules'},
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
