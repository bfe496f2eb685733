const TEST_FILES = '\\.(test|spec)\\.tsx?$';
const PRODUCTION_FILES = '^(index\\.ts$|src/|server/|contracts/)';
const NATIVE_DEVICE_PACKAGES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  'expo-(audio|background-task|battery|brightness|crypto|keep-awake|linking|localization)',
  'expo-(notifications|secure-store|task-manager)',
  'react-native-(background-actions|volume-manager)',
];

/** Test files are exempt from every rule. */
function createRule(name, from, to) {
  const pathNot = [TEST_FILES, ...(from.pathNot ?? [])];
  return { name, severity: 'error', from: { ...from, pathNot }, to };
}

/** @type {import('dependency-cruiser').IConfiguration} */
module.exports = {
  forbidden: [
    createRule('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    createRule(
      'production-excludes-dev',
      { path: PRODUCTION_FILES },
      { path: '^(dev|e2e|benchmarks)/' },
    ),
    createRule(
      'domain-is-pure',
      { path: '^src/domain/' },
      { pathNot: ['^src/domain/', '^node_modules/(zod|date-fns)/'] },
    ),
    createRule(
      'logic-excludes-ui',
      { path: '^src/(store|monitor|runtime|services)/' },
      {
        path: [
          '^src/(app|screens|components|hooks|theme)/',
          '^node_modules/(react|react-native|expo[^/]*)/',
        ],
        dependencyTypesNot: ['type-only'],
      },
    ),
    createRule(
      'store-excludes-monitor',
      { path: '^src/store/' },
      { path: '^src/(monitor|runtime)/' },
    ),
    createRule(
      'shared-ui-excludes-screens',
      { path: '^src/(components|hooks|theme)/' },
      { path: '^src/(app|screens)/' },
    ),
    createRule(
      'only-entry-imports-adapters',
      { pathNot: ['^index\\.ts$', '^src/adapters/'] },
      { path: '^src/adapters/' },
    ),
    createRule(
      'only-adapters-import-device-modules',
      { path: '^src/', pathNot: ['^src/adapters/'] },
      { path: `^node_modules/(${NATIVE_DEVICE_PACKAGES.join('|')})/` },
    ),
    createRule(
      'backend-excludes-app',
      { path: '^(server|contracts)/' },
      { path: ['^src/', '^node_modules/(react|expo)'] },
    ),
    createRule('app-excludes-server', { path: '^src/' }, { path: '^server/' }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
