const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const APP = [
  'App.js',
  'api',
  'component',
  'constants',
  'context',
  'hooks',
  'navigation',
  'screens',
  'services',
  'styles',
  'utils',
];
const PHONE_ONLY = [
  '@react-native-community/datetimepicker',
  'expo-haptics',
  'expo-location',
  'expo-notifications',
  'expo-secure-store',
  'expo-task-manager',
  'react-native-vision-camera*',
  'react-native-webview',
];

const forbid = (target, from, message) => ({ target, from, message });

const zones = [
  forbid(
    [...APP, 'index.js', 'admin', 'domain', 'server'],
    ['dev', 'test'],
    'Shipped code stands without dev/ and test/.',
  ),
  forbid('domain', [...APP, 'admin', 'server'], 'domain/ imports nothing of ours.'),
  forbid([...APP, 'admin'], 'server', 'The app reaches the server over HTTP.'),
  forbid('server', [...APP, 'admin'], 'The server shares only domain/ with the app.'),
  forbid(APP, 'admin', 'The console builds on the app, not the other way round.'),
  forbid('api', ['component', 'context', 'hooks', 'screens'], 'api/ holds thin calls only.'),
  forbid('hooks', ['component', 'screens'], 'Hooks draw nothing.'),
  forbid('component', 'screens', 'Screens compose components.'),
  forbid(['component', 'screens'], 'api', 'Call the API through a hook.'),
  forbid(
    ['admin/component', 'admin/screens'],
    ['api', 'admin/api'],
    'Call the API through a hook.',
  ),
  forbid('server/routes', 'server/db', 'Routes go through a service.'),
  forbid('server/services', 'server/routes', 'Services know nothing of routes.'),
  forbid('server/db', ['server/routes', 'server/services'], 'db/ is the lowest layer.'),
];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/']),
  expo,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'prefer-const': 'error',
      // These parse every imported package, which is slow, and misread CommonJS ones.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    ignores: ['index.js', 'services/device/**', 'test/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: [...PHONE_ONLY, '**/device/*'], message: 'Take it from useDevice().' },
          ],
        },
      ],
    },
  },
  {
    files: ['*.config.js', '**/*.cjs', 'server/**', 'dev/**', 'test/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/app/**'], languageOptions: { globals: globals.jest } },
]);
