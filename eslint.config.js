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
  'expo-brightness',
  'expo-haptics',
  'expo-keep-awake',
  'expo-location',
  'expo-notifications',
  'expo-secure-store',
  'expo-task-manager',
  'react-native-vision-camera*',
  'react-native-webview',
];

const forbid = (target, from, message) => ({ target, from, message });

// The console has the app's layers, in folders of the same names.
const layers = (...names) => names.flatMap((name) => [name, `admin/${name}`]);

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
  forbid(
    layers('api', 'constants', 'styles', 'utils'),
    layers('component', 'context', 'hooks', 'navigation', 'screens'),
    'The lowest layers know nothing of those that use them.',
  ),
  forbid(
    layers('context', 'services'),
    layers('hooks'),
    'Hooks read contexts and services, not the other way round.',
  ),
  forbid(layers('context'), layers('component'), 'A provider that draws goes in component/app.'),
  forbid(layers('hooks'), layers('component', 'navigation', 'screens'), 'Hooks draw nothing.'),
  forbid(
    layers('component', 'context', 'services'),
    layers('navigation', 'screens'),
    'Screens compose components.',
  ),
  forbid(layers('screens'), layers('navigation'), 'Navigators compose screens.'),
  forbid(layers('component', 'screens'), layers('api'), 'Call the API through a hook.'),
  forbid('server/routes', 'server/db', 'Routes go through a service.'),
  forbid(
    ['server/db', 'server/services'],
    ['server/cli', 'server/jobs', 'server/middleware', 'server/routes'],
    'Services know nothing of what calls them.',
  ),
  forbid('server/db', 'server/services', 'db/ is the lowest layer.'),
];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/']),
  expo,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'no-restricted-syntax': [
        'error',
        {
          selector: "JSXFragment > JSXExpressionContainer > Literal[value=' ']",
          message: 'A browser ignores a space outside a text, but a phone throws.',
        },
      ],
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
            { group: ['@hereabouts/server'], message: 'Import it by path, which the zones check.' },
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
