import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.*', '**/testing/**', 'e2e/**', 'integration/**'];

const UNGUARDED_PRESSES = {
  name: 'react-native',
  importNames: [
    'Pressable',
    'Button',
    'TouchableOpacity',
    'TouchableHighlight',
    'TouchableNativeFeedback',
    'TouchableWithoutFeedback',
  ],
  message: 'Use Button or Tappable from components/base, which drop double taps.',
};

const HAND_MADE_MEMOS = {
  name: 'react',
  importNames: ['default', 'memo', 'useMemo', 'useCallback', 'useDeferredValue'],
  message: 'React Compiler does the memoising. To spare work, split the component.',
};

const COMPILER_OPT_OUT = {
  selector: 'ExpressionStatement[directive=/^use no (memo|forget)$/]',
  message: 'Every component and hook goes through React Compiler.',
};

// Browsers and Node have these, so no other check notices them.
const NOT_ON_HERMES = 'Hermes, the JavaScript engine on phones, cannot be counted on for this.';
const LACKING_GLOBALS = [
  'crypto',
  'Intl',
  'Iterator',
  'Temporal',
  'FinalizationRegistry',
  'Buffer',
];
const LACKING_PROPERTIES = [
  {object: 'Array', property: 'fromAsync'},
  ...LACKING_GLOBALS.map(property => ({object: 'globalThis', property})),
  ...['toSorted', 'toLocaleString', 'toLocaleDateString', 'toLocaleTimeString'].map(property => ({
    property,
  })),
];

export default typescript.config(
  {ignores: ['dist', 'build', 'android', 'ios', 'test-results']},
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: {globals: globals.node},
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', {ignoreRestSiblings: true}],
    },
  },
  {files: ['App.tsx', 'src/**'], ...reactHooks.configs.flat.recommended},
  {
    files: ['App.tsx', 'src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', {paths: [UNGUARDED_PRESSES, HAND_MADE_MEMOS]}],
      'no-restricted-syntax': ['error', COMPILER_OPT_OUT],
    },
  },
  {
    files: ['App.tsx', 'index.js', 'src/**'],
    ignores: [...TESTS, '**/*.web.*'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...LACKING_GLOBALS.map(name => ({name, message: NOT_ON_HERMES})),
      ],
      'no-restricted-properties': [
        'error',
        ...LACKING_PROPERTIES.map(lacking => ({...lacking, message: NOT_ON_HERMES})),
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
    },
  },
  {files: ['**/*.js', ...TESTS], rules: {'@typescript-eslint/no-require-imports': 'off'}},
  {files: TESTS, languageOptions: {globals: globals.jest}},
);
