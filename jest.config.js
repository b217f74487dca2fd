const ES_MODULE_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@exodus/bytes',
  '@?firebase',
  '@gorhom',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'image-meta',
  'immer',
  'p-timeout',
  'react-redux',
  'stemmer',
  'uuid',
];

const nodeProject = {
  testEnvironment: 'node',
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
  transformIgnorePatterns: ['node_modules/(?!stemmer/)'],
  transform: {
    '\\.js$': [
      'babel-jest',
      {
        configFile: false,
        presets: [['@babel/preset-env', { targets: { node: 'current' } }]],
      },
    ],
  },
};

const appProject = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
  transformIgnorePatterns: [
    `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
  ],
};

// Loads the phone adapters and the entry points as `platform` resolves them.
const createPlatformProject = platform => ({
  ...appProject,
  displayName: platform,
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  setupFiles: [
    ...appProject.setupFiles,
    '<rootDir>/test/native/mockNativeLibraries.js',
  ],
  transform: { '\\.mjs$': 'babel-jest' },
  clearMocks: true,
  testMatch: [
    '<rootDir>/src/device/**/*.test.js',
    '<rootDir>/index.test.js',
    '<rootDir>/test/routes/*.test.js',
    '<rootDir>/dev/phone/*.test.js',
  ],
});

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      ...nodeProject,
      displayName: 'node',
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/dev/phone/'],
      testMatch: [
        '<rootDir>/{core,functions,dev,scripts}/**/*.test.js',
        '<rootDir>/test/{eval,native,soak,sync}/**/*.test.js',
      ],
    },
    {
      ...appProject,
      displayName: 'app',
      testMatch: ['<rootDir>/src/**/*.test.js'],
      testPathIgnorePatterns: ['<rootDir>/src/device/'],
    },
    createPlatformProject('android'),
    createPlatformProject('ios'),
    {
      ...nodeProject,
      displayName: 'server',
      setupFiles: ['<rootDir>/test/support/disableKeepAlive.js'],
      testMatch: ['<rootDir>/test/{functions,rules}/**/*.test.js'],
    },
  ],
};
