module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['app/dist', 'app/android', 'app/ios', 'data'],
  env: { es2022: true },
  rules: {
    'no-console': 'error',
    'no-undef': 'error',
    'react/react-in-jsx-scope': 'off',
    'no-unused-vars': [
      'error',
      { argsIgnorePattern: '^_', ignoreRestSiblings: true },
    ],
  },
  overrides: [
    {
      // Plain JavaScript with JSX needs no Babel to be read.
      files: ['*.js', '*.mjs', '*.cjs'],
      parser: 'espree',
      parserOptions: {
        ecmaVersion: 'latest',
        sourceType: 'module',
        ecmaFeatures: { jsx: true },
      },
    },
    {
      files: ['*.web.js', 'app/web/**', 'e2e/**', 'bench/app/**'],
      env: { browser: true },
    },
    {
      files: [
        'server/**',
        'drills/**',
        'scripts/**',
        'bench/**',
        'e2e/**',
        'app/*.*js',
      ],
      env: { node: true },
    },
    { files: ['app/src/testing/**'], env: { jest: true, node: true } },
    { files: ['scripts/**', 'bench/**'], rules: { 'no-console': 'off' } },
    {
      // These suites run on node:test, where Jest's rules misread `test`.
      files: ['server/**', 'drills/**', 'domain/**', 'e2e/**'],
      rules: {
        'jest/no-disabled-tests': 'off',
        'jest/no-identical-title': 'off',
      },
    },
  ],
};
