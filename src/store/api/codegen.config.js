/** @type {import('@rtk-query/codegen-openapi').ConfigFile} */
module.exports = {
  schemaFile: '../../../server/api/openapi.yaml',
  apiFile: './baseApi.ts',
  apiImport: 'baseApi',
  outputFile: './generatedApi.ts',
  exportName: 'generatedApi',
  prettierConfigFile: '../../../.prettierrc.js',
  // The sync engine consumes these responses once. As mutations they bypass the query cache.
  endpointOverrides: [
    { pattern: ['getSnapshot', 'getReadiness', 'getCurrentUser'], type: 'mutation' },
  ],
};
