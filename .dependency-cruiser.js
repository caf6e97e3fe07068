/** @type {import('dependency-cruiser').IConfiguration} */
module.exports = {
  forbidden: [
    { name: 'no-file-cycle', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'no-domain-directory-cycle',
      severity: 'error',
      scope: 'folder',
      from: { path: '^src/domain/[^/]+$' },
      to: { circular: true },
    },
  ],
  options: {
    includeOnly: '^src/',
    exclude: '\\.test\\.tsx?$',
    tsConfig: { fileName: 'tsconfig.json' },
    // Counts type-only imports too.
    tsPreCompilationDeps: true,
  },
};
