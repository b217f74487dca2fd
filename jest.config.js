const ES_MODULE_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'immer',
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

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      ...nodeProject,
      displayName: 'node',
      testMatch: [
        '<rootDir>/{core,functions,dev,scripts}/**/*.test.js',
        '<rootDir>/test/{eval,native,soak,sync}/**/*.test.js',
      ],
    },
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      modulePathIgnorePatterns: ['<rootDir>/dist/'],
      testMatch: ['<rootDir>/src/**/*.test.js', '<rootDir>/index.test.js'],
      transformIgnorePatterns: [
        `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
      ],
    },
    {
      ...nodeProject,
      displayName: 'server',
      testMatch: ['<rootDir>/test/{functions,rules}/**/*.test.js'],
    },
  ],
};
