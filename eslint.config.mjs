import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.*', '**/testing/**', 'e2e/**'];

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
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
    },
  },
  {files: ['**/*.js', ...TESTS], rules: {'@typescript-eslint/no-require-imports': 'off'}},
  {files: TESTS, languageOptions: {globals: globals.jest}},
);
