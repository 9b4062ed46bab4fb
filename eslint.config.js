import expo from 'eslint-config-expo/flat.js'
import { defineConfig, globalIgnores } from 'eslint/config'
import typescript from 'typescript-eslint'

const tests = ['**/*.test.*', 'test/**']
const notOnHermes = 'Hermes does not have it.'
const notText = 'JSXElement[openingElement.name.name!=Text]'

const expoRules = expo.flatMap(({ rules = {} }) => Object.keys(rules))
const without = (pattern) =>
  Object.fromEntries(expoRules.filter((rule) => pattern.test(rule)).map((rule) => [rule, 'off']))

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.cache', 'test-results']),
  expo,
  { files: ['**/*.{ts,tsx}'], rules: Object.assign({}, ...typescript.configs.recommended.map(({ rules }) => rules)) },
  {
    settings: { react: { version: '19.2' } },
    rules: {
      // TypeScript, dependency-cruiser and ESLint's own rule check imports, much faster.
      ...without(/^import\/(namespace|named|default|export|no-unresolved|no-named-as-default.*|no-duplicates)$/),
      'no-duplicate-imports': ['error', { allowSeparateTypeImports: true }],
      // These are slow, and about class components, of which there are none.
      ...without(/^react\/(no-direct-mutation-state|require-render-return|no-this-in-sfc)$/),
    },
  },
  { files: ['{bench,contract,relay,dev/relay}/**/*.{js,ts}', ...tests], rules: without(/^react/) },
  { files: ['**/*.ts'], rules: without(/^react\//) },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      // A schema and its type share a name.
      '@typescript-eslint/no-redeclare': 'off',
      // Playwright reads a fixture's needs from this pattern, even where it has none.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['{app,contract}/**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      // The React Compiler leaves a whole component unoptimised over syntax that it does not know.
      'react-hooks/todo': 'error',
      'no-restricted-globals': ['error', ...['crypto', 'WebAssembly'].map((name) => ({ name, message: notOnHermes }))],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: notOnHermes },
        { object: 'Object', property: 'groupBy', message: notOnHermes },
        { object: 'Map', property: 'groupBy', message: notOnHermes },
        { object: 'Array', property: 'fromAsync', message: notOnHermes },
        ...['Segmenter', 'ListFormat', 'RelativeTimeFormat', 'PluralRules', 'DisplayNames', 'Locale'].map(
          (property) => ({ object: 'Intl', property, message: notOnHermes }),
        ),
      ],
    },
  },
  {
    files: ['app/{features,host,kit}/**/*.tsx'],
    ignores: tests,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Text', 'Pressable', 'Button', 'Alert'],
          message: 'Use the one in app/ui.',
        },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', message: 'Colours come from app/ui/theme.' },
        {
          selector: `${notText} > JSXText[value=/\\S/], ${notText} > JSXExpressionContainer > Literal`,
          message: 'A phone draws words and spaces only inside Text.',
        },
      ],
    },
  },
)
