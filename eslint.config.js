const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const DEVELOPMENT_CODE = {
  regex: '^(@|\\.{1,2})/(.*/)?(dev|test|scripts)(/|$)',
  message: 'Only dev/, test/ and scripts/ import from dev/, test/ or scripts/.',
};
const DEVICE_LIBRARIES = {
  regex:
    '^(react-native-(ble-plx|background-actions)|@react-native-async-storage|@react-native-community/datetimepicker|expo-(notifications|audio|file-system|document-picker|battery|print|sharing)|@/modules)',
  message: 'Only adapters/ imports device libraries.',
};
const REAL_ADAPTERS = {
  regex: '^@/adapters/',
  allowTypeImports: true,
  message: 'Adapters are passed to createApp. Import only their types.',
};
const REPOSITORIES = { regex: 'Repository$', message: 'The UI reaches stored data through a service.' };
const NATIVE_MODALS = {
  regex: '^react-native$',
  importNames: ['Modal', 'Alert'],
  message: 'A native modal would cover the alarm overlay. Use Sheet or Dialog.',
};
const UI_LAYERS = {
  regex: '^(react$|react-native|expo|@expo|@/(app|components|contexts|hooks)/)',
  message: 'domain/ and services/ run without React, React Native and Expo.',
};
const OUTER_LAYERS = {
  regex: '^@/(services|adapters|utils|constants)/',
  message: 'domain/ imports only from domain/.',
};

// A service imports only from its own directory and from earlier layers.
const SERVICE_LAYERS = [
  ['storage'],
  ['settings'],
  ['mat', 'sleep', 'feeding', 'audio'],
  ['alarms'],
  ['monitoring'],
  ['report', 'backup'],
];
const SERVICE_ZONES = SERVICE_LAYERS.flatMap((layer, layerIndex) =>
  layer.map((name) => ({
    target: `./services/${name}`,
    from: SERVICE_LAYERS.slice(layerIndex)
      .flat()
      .filter((otherName) => otherName !== name)
      .map((otherName) => `./services/${otherName}`),
  })),
);

const PREVIEW_BRANCHES = [
  { selector: "Identifier[name='__DEV__']", message: 'Development behaviour belongs in dev/.' },
  { selector: "BinaryExpression > Literal[value='web']", message: 'Browser behaviour belongs in dev/.' },
];
const CLOCK_ACCESS = [
  "MemberExpression[object.name=/^(Date|performance)$/][property.name='now']",
  "NewExpression[callee.name='Date'][arguments.length=0]",
  'CallExpression[callee.name=/^set(Timeout|Interval|Immediate)$/]',
].map((selector) => ({ selector, message: 'domain/ reads no clock and starts no timer. Pass the time in.' }));
const INLINE_COLOR = {
  selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}|rgba?\\(.*)$/]',
  message: 'Colours are tokens in constants/.',
};

function createBoundary(directories, patterns, syntax = []) {
  return {
    files: directories.map((directory) => `${directory}/**/*.{ts,tsx}`),
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns: [DEVELOPMENT_CODE, ...patterns] }],
      'no-restricted-syntax': ['error', ...PREVIEW_BRANCHES, ...syntax],
    },
  };
}

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'dist', 'coverage', 'test-results', '**/.expo']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: SERVICE_ZONES }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['index.ts'],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns: [DEVELOPMENT_CODE] }] },
  },
  createBoundary(['adapters', 'modules', 'constants'], []),
  createBoundary(['domain'], [DEVICE_LIBRARIES, UI_LAYERS, OUTER_LAYERS], CLOCK_ACCESS),
  createBoundary(['services', 'utils'], [DEVICE_LIBRARIES, UI_LAYERS, REAL_ADAPTERS]),
  createBoundary(
    ['app', 'components', 'contexts', 'hooks'],
    [DEVICE_LIBRARIES, REAL_ADAPTERS, REPOSITORIES, NATIVE_MODALS],
    [INLINE_COLOR],
  ),
]);
