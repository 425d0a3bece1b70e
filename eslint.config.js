const expoConfig = require('eslint-config-expo/flat');
const importSort = require('eslint-plugin-simple-import-sort');
const { defineConfig, globalIgnores } = require('eslint/config');

const DEV_CODE = { regex: '(^|/)dev/', message: 'The release must build with dev/ deleted.' };
const BARREL_MODULES = {
  regex: '^(lucide-react-native|date-fns|date-fns/locale)$',
  allowTypeImports: true,
  message: 'Import the single module: Metro bundles everything that a barrel exports.',
};
const PHONE_ONLY_MODULES = {
  group: [
    '@notifee/react-native',
    '@react-native-community/datetimepicker',
    '@rnmapbox/maps',
    'expo-file-system',
    'expo-secure-store',
  ],
  message: 'Only src/adapters/ imports a phone-only module.',
};
const DATA_LAYER = {
  group: ['@/services/*', '@/lib/apiClient'],
  allowTypeImports: true,
  message: 'Routes and components reach the API through a hook.',
};
const COMPONENTS = { group: ['@/components/*'], message: 'Imports run from components to hooks.' };
const HOOKS = { group: ['@/hooks/*'], message: 'Imports run from hooks to services and stores.' };
const ROUTER_PUSH = {
  object: 'router',
  property: 'push',
  message: 'Use router.navigate: with push, a double tap opens the screen twice.',
};
const BROWSER_ONLY_CLASSES = {
  selector: 'Literal[value=/(^| )((rtl|ltr):|border-[se](-| |$)|text-(start|end))/]',
  message: 'This class works in the preview, but NativeWind drops or misplaces it on a phone.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ['**/__tests__/**', 'src/testing/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEV_CODE, BARREL_MODULES, ...patterns] }],
    },
  };
}

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/expo-env.d.ts',
    'android',
    'ios',
    'server',
    'test-results',
    'src/types/api.generated.ts',
  ]),
  expoConfig,
  {
    plugins: { 'simple-import-sort': importSort },
    rules: {
      'simple-import-sort/imports': 'error',
      // TypeScript reports the same faults without parsing every dependency a second time.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { ignores: ['**/__tests__/**'], rules: { 'no-restricted-properties': ['error', ROUTER_PUSH] } },
  { files: ['{app,src}/**'], rules: { 'no-restricted-syntax': ['error', BROWSER_ONLY_CLASSES] } },
  restrictImports(['index.ts', 'src/**'], [PHONE_ONLY_MODULES]),
  restrictImports(['src/adapters/**'], []),
  restrictImports(['app/**', 'src/components/**'], [PHONE_ONLY_MODULES, DATA_LAYER]),
  restrictImports(['src/hooks/**'], [PHONE_ONLY_MODULES, COMPONENTS]),
  restrictImports(['src/{lib,services,store}/**'], [PHONE_ONLY_MODULES, COMPONENTS, HOOKS]),
]);
