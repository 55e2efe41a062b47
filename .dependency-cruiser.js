// Ordered from the top layer down.
const LAYERS = ['app', 'pages', 'widgets', 'features', 'entities', 'shared'];
const SLICED_LAYERS = 'pages|widgets|features|entities';

const upwardImportRules = LAYERS.slice(1).map((layer, index) => ({
  name: `${layer}-imports-downward`,
  from: { path: `^src/${layer}/` },
  to: { path: `^src/(${LAYERS.slice(0, index + 1).join('|')})/` },
}));

const rules = [
  ...upwardImportRules,
  {
    name: 'no-sibling-slices',
    from: { path: `^src/(${SLICED_LAYERS})/([^/]+)/` },
    to: { path: '^src/$1/', pathNot: '^src/$1/$2/' },
  },
  {
    name: 'import-through-index',
    from: { path: '^(src/[^/]+/[^/]+|index\\.js)' },
    to: {
      path: `^src/(${SLICED_LAYERS}|shared)/`,
      pathNot: ['^$1/', '^src/[^/]+/[^/]+/index\\.ts$'],
    },
  },
  {
    name: 'only-entry-imports-device',
    from: { path: '^src/', pathNot: '^src/device/' },
    to: { path: '^src/device/' },
  },
  {
    name: 'device-imports-only-shared',
    from: { path: '^src/device/' },
    to: { path: `^src/(app|${SLICED_LAYERS})/` },
  },
  { name: 'no-development-code', from: {}, to: { path: '^(dev|test|bench)/' } },
  { name: 'no-development-packages', from: {}, to: { dependencyTypes: ['npm-dev'] } },
  { name: 'no-cycles', from: {}, to: { circular: true } },
];

module.exports = {
  forbidden: rules.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '__tests__' },
    tsPreCompilationDeps: true,
  },
};
