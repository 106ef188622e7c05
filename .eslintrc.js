const DEV_IMPORTS = ['**/dev/**'];
const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

function restrictImports(files, patterns) {
  return {
    files,
    excludedFiles: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [...DEV_IMPORTS, ...patterns],
          paths: [
            { name: 'lucide-react-native', message: 'Import lucide-react-native/icons/<name>.' },
          ],
        },
      ],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'server/', 'android/', 'ios/', 'generatedTypes.ts'],
  rules: { 'no-void': ['error', { allowAsStatement: true }] },
  overrides: [
    { files: ['*.mts'], parser: '@typescript-eslint/parser', env: { node: true } },
    restrictImports(['src/**'], []),
    restrictImports(['src/screens/**'], ['**/services/phone/**']),
    restrictImports(
      ['src/store/**'],
      ['**/screens/**', '**/components/**', '**/services/phone/**'],
    ),
    restrictImports(['src/services/**'], ['**/screens/**', '**/components/**', '**/store/**']),
    restrictImports(
      ['src/components/**'],
      ['**/screens/**', '**/store/**', '**/services/**', 'react-redux'],
    ),
    restrictImports(
      ['src/domain/**'],
      [
        '**/screens/**',
        '**/components/**',
        '**/store/**',
        '**/services/**',
        'react',
        'react-*',
        '@react*/*',
        'node:*',
      ],
    ),
  ],
};
