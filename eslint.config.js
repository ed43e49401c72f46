const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const inSrc = (...folders) => folders.map((folder) => `./src/${folder}`);
const UI = [
  'App.tsx',
  'screens',
  'components',
  'hooks',
  'navigation',
  'presentation',
  'theme',
];

// Imports point down: screens -> state -> services -> vision -> domain.
const layers = [
  {
    target: inSrc('domain'),
    from: inSrc('vision', 'services', 'state', ...UI),
  },
  { target: inSrc('vision'), from: inSrc('services', 'state', ...UI) },
  { target: inSrc('services'), from: inSrc('state', ...UI) },
  { target: inSrc('state'), from: inSrc(...UI) },
  {
    target: inSrc('components', 'hooks', 'presentation', 'theme'),
    from: inSrc('screens'),
  },
  {
    target: ['./src', './index.ts', './modules', './plugins'],
    from: ['./dev', './scripts', './tests'],
    message: 'The app ships without dev/, scripts/ and tests/.',
  },
  {
    target: [
      ...inSrc('state', 'services/storage', 'services/*.ts', ...UI),
      './dev',
      './scripts',
    ],
    from: inSrc('services/platform'),
    message: 'Only index.ts imports the phone adapters.',
  },
];

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    'ios',
    'android',
    'dev/public',
    'test-results',
    'playwright-report',
  ]),
  expo,
  {
    settings: {
      'import/resolver': { typescript: { project: './tsconfig.json' } },
    },
    rules: {
      'import/no-restricted-paths': ['error', { zones: layers }],
      'no-empty': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { disallowTypeAnnotations: false },
      ],
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        {
          name: '__DEV__',
          message: 'Entry points hand services in; src/ picks none.',
        },
      ],
    },
  },
  {
    files: ['src/domain/**', 'src/vision/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@expo|@react|zustand|node:)',
              message: 'This layer is pure.',
            },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name=/^(Date|performance)$/][property.name='now'], CallExpression[callee.name=/^set(Timeout|Interval)$/]",
          message: 'Time is passed in.',
        },
      ],
    },
  },
]);
