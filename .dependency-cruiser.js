/** For each directory of src/, the other directories that it may import. */
const ALLOWED_IMPORTS = {
  app: ['screens'],
  screens: ['state', 'ui', 'i18n', 'logbook', 'formats', 'domain'],
  state: ['ui', 'i18n', 'logbook', 'formats', 'domain'],
  i18n: ['domain'],
  ui: [],
  logbook: ['formats', 'domain'],
  formats: ['domain'],
  domain: [],
  sqlite: ['logbook', 'domain'],
  device: ['sqlite', 'state', 'ui', 'logbook', 'formats', 'domain'],
};

const layerRules = Object.entries(ALLOWED_IMPORTS).map(([layer, allowed]) => ({
  name: `${layer}-imports`,
  from: { path: `^src/${layer}/` },
  to: { path: '^src/', pathNot: `^src/(${[layer, ...allowed].join('|')})/` },
}));

const rules = [
  ...layerRules,
  { name: 'no-cycles', from: {}, to: { circular: true } },
  { name: 'no-unresolved-imports', from: {}, to: { couldNotResolve: true } },
  { name: 'release-has-no-dev-code', from: { path: '^(src/|index)' }, to: { path: '^(dev|tools|test)/' } },
  {
    name: 'core-has-no-platform-code',
    from: { path: '^src/(domain|formats|logbook|sqlite)/' },
    to: { path: '^node_modules/(react|expo)' },
  },
  { name: 'release-has-no-node-modules', from: { path: '^(src/|index)' }, to: { dependencyTypes: ['core'] } },
];

module.exports = {
  forbidden: rules.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^dev/(dist|\\.expo)/' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'default'],
      mainFields: ['module', 'main', 'types'],
    },
  },
};
