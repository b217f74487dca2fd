// Top to bottom: a layer may import only the layers after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['hooks', 'components'],
  ['services'],
  ['store', 'repositories'],
  ['context', 'config', 'theme'],
];

const toSourcePaths = directories => directories.map(name => `./src/${name}`);

const RESTRICTED_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: toSourcePaths(layer),
    from: toSourcePaths(LAYERS.slice(0, index + 1).flat()),
    message: 'Imports run downward through the layers.',
  })),
  {
    target: './src/components',
    from: toSourcePaths(['hooks', 'services', 'store', 'repositories']),
    message: 'Components receive data through props.',
  },
  {
    target: './src/screens',
    from: toSourcePaths(['store', 'repositories']),
    message: 'Screens read and write through hooks.',
  },
  {
    target: [...toSourcePaths(LAYERS.flat()), './src/App.js'],
    from: toSourcePaths(['api', 'device']),
    message: 'Only entry points import api/ and device/.',
  },
  {
    target: ['./index.js', './src', './core', './functions'],
    from: ['./dev', './test'],
    message: 'Shipped code must not import dev/ or test/.',
  },
  { target: ['./core', './functions'], from: './src' },
  { target: ['./core', './src'], from: './functions' },
];

const NOT_IN_HERMES = 'Hermes does not implement this.';

const NATIVE_RUNTIME_RULES = {
  'no-restricted-globals': [
    'error',
    ...['structuredClone', 'crypto', 'Iterator', 'Buffer'].map(name => ({
      name,
      message: NOT_IN_HERMES,
    })),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      { property: 'toSorted' },
      { property: 'formatToParts' },
      { object: 'Object', property: 'groupBy' },
      { object: 'Map', property: 'groupBy' },
      { object: 'Array', property: 'fromAsync' },
      { object: 'AbortSignal' },
      { property: 'throwIfAborted' },
      ...[
        'DisplayNames',
        'ListFormat',
        'Locale',
        'PluralRules',
        'RelativeTimeFormat',
        'Segmenter',
        'supportedValuesOf',
      ].map(property => ({ object: 'Intl', property })),
    ].map(restriction => ({ ...restriction, message: NOT_IN_HERMES })),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector:
        'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
        ':not([object.callee.object.name="Object"])' +
        '[property.name=/^(map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray)$/]',
      message: 'Hermes has no iterator helpers; spread into an array first.',
    },
    {
      selector:
        'JSXOpeningElement:matches([name.name=/(ScrollView|FlatList|FlashList)$/], [name.property.name="ScrollView"])' +
        ':not(:has(JSXAttribute[name.name="keyboardShouldPersistTaps"]))',
      message:
        'Set keyboardShouldPersistTaps, or the first tap only dismisses the keyboard.',
    },
  ],
};

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  env: { es2022: true },
  globals: { TextDecoder: 'readonly', TextEncoder: 'readonly' },
  ignorePatterns: [
    '!.eslintrc.js',
    '!.prettierrc.js',
    'coverage/',
    'dist/',
    'playwright-report/',
    'test-results/',
    '/tmp/',
  ],
  overrides: [
    {
      files: ['index.js', '{src,core,functions}/**/*.js'],
      excludedFiles: ['*.test.js', '{dev,test}/**'],
      rules: {
        'import/no-restricted-paths': ['error', { zones: RESTRICTED_ZONES }],
        'no-console': 'error',
      },
    },
    {
      files: ['./index.js', '{src,core}/**/*.js'],
      excludedFiles: '*.test.js',
      rules: { ...NATIVE_RUNTIME_RULES, 'import/no-nodejs-modules': 'error' },
    },
    {
      files: 'core/**/*.js',
      rules: {
        'no-restricted-imports': [
          'error',
          { patterns: ['react*', '@react*', 'firebase*', '@firebase/*'] },
        ],
      },
    },
    {
      files: ['{functions,dev,test,scripts}/**/*.js', '*.test.js'],
      env: { node: true },
    },
    {
      files: ['dev/web/**/*.js', 'test/{bench,browser,support}/**/*.js'],
      env: { browser: true },
    },
  ],
};
