/** @type {import('dependency-cruiser').IConfiguration} */
export default {
  forbidden: [
    {
      name: 'no-cycles',
      severity: 'error',
      from: {pathNot: '^server/'},
      to: {circular: true},
    },
    {
      name: 'no-cycles-at-run-time',
      comment:
        'Every area of the server names the `Services` and `Tables` types, which name the areas.',
      severity: 'error',
      from: {path: '^server/'},
      to: {circular: true, viaOnly: {dependencyTypesNot: ['type-only']}},
    },
  ],
  options: {
    includeOnly: '^(app|domain|server)/src/',
    tsPreCompilationDeps: true,
  },
};
