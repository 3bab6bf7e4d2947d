const TEST_FILE = '\\.test\\.tsx?$';

module.exports = {
  forbidden: [
    { name: 'no-cycles', from: {}, to: { circular: true } },
    {
      name: 'production-imports-no-development-code',
      from: { path: '^(apps/(server/src|mobile/(src|index))|packages/domain)', pathNot: TEST_FILE },
      to: { path: '^(dev|e2e|benchmarks|packages/testing|apps/mobile/test)/' },
    },
    { name: 'domain-imports-no-app', from: { path: '^packages/domain' }, to: { path: '^apps/' } },
    {
      name: 'domain-does-no-io',
      from: { path: '^packages/domain', pathNot: TEST_FILE },
      to: { dependencyTypes: ['core'] },
    },
    {
      name: 'apps-are-separate',
      from: { path: '^apps/([^/]+)/' },
      to: { path: '^apps/', pathNot: '^apps/$1/' },
    },
    {
      name: 'shared-layers-import-no-feature',
      from: { path: '^apps/mobile/src/(ui|api|sync|platform)/', pathNot: TEST_FILE },
      to: { path: '^apps/mobile/src/(features|app)/' },
    },
    {
      name: 'features-import-no-other-screens-or-routes',
      from: { path: '^apps/[^/]+/src/features/([^/]+)/' },
      to: {
        path: '^apps/[^/]+/src/(app/|features/[^/]+/(.*Screen\\.tsx|routes\\.ts)$)',
        pathNot: '/features/$1/',
      },
    },
  ].map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    exclude: '(node_modules|dist|public|\\.expo|mobile/(ios|android))/',
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
    skipAnalysisNotInRules: true,
  },
};
