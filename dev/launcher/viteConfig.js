import path from 'node:path';
import babel from '@babel/core';
import { transformWithOxc } from 'vite';
import { getPorts, HOST } from '../addresses.js';
import { getRuntimeDirectory, resolveFromRoot } from './paths.js';

// Libraries ship their browser implementations as .web.js files.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.json'];

const WORKLET_LIBRARIES =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler|sortables)|@gorhom\/bottom-sheet)\/.*\.js$/;
const WORKLET_SOURCE =
  /['"]worklet['"]|react-native-(reanimated|gesture-handler)|useAnimated|useDerivedValue/;
const PROJECT_SOURCE = { include: /\.js$/, exclude: /node_modules/ };

const createJsxPlugin = () => ({
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: {
    filter: { id: PROJECT_SOURCE },
    handler: (code, id) =>
      transformWithOxc(code, id, {
        lang: 'jsx',
        jsx: { runtime: 'automatic' },
      }),
  },
});

const createWorkletsPlugin = idFilter => ({
  name: 'worklets',
  transform: {
    filter: { id: idFilter, code: WORKLET_SOURCE },
    handler: async (source, filename) => {
      const { code, map } = await babel.transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ['jsx'] },
        plugins: [
          [
            'react-native-worklets/plugin',
            { disableSourceMaps: true, omitNativeOnlyData: true },
          ],
        ],
      });
      return { code, map };
    },
  },
});

export const createViteConfig = ({
  portOffset,
  modelName,
  mode = 'development',
}) => {
  const runtimeDirectory = getRuntimeDirectory(portOffset);
  const address = {
    host: HOST,
    port: getPorts(portOffset).app,
    strictPort: true,
  };
  const reactNativeGlobals = {
    __DEV__: JSON.stringify(mode === 'development'),
    global: 'globalThis',
  };
  const moduleTypes = { '.js': 'jsx' };

  return {
    configFile: false,
    envDir: false,
    root: resolveFromRoot('dev/web'),
    cacheDir: path.join(runtimeDirectory, 'node_modules/.vite'),
    mode,
    logLevel: 'warn',
    clearScreen: false,
    define: {
      ...reactNativeGlobals,
      'import.meta.env.PORT_OFFSET': JSON.stringify(portOffset),
      'import.meta.env.MODEL_NAME': JSON.stringify(modelName),
    },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    plugins: [
      createJsxPlugin(),
      createWorkletsPlugin(PROJECT_SOURCE),
      { ...createWorkletsPlugin(WORKLET_LIBRARIES), apply: 'build' },
    ],
    optimizeDeps: {
      // The dependency scan runs before the JSX transform adds this import.
      include: ['react/jsx-runtime'],
      rolldownOptions: {
        moduleTypes,
        resolve: { extensions: EXTENSIONS },
        transform: { define: reactNativeGlobals },
        plugins: [createWorkletsPlugin(WORKLET_LIBRARIES)],
      },
    },
    build: {
      outDir: path.join(runtimeDirectory, 'web'),
      emptyOutDir: true,
      minify: mode === 'production',
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      // The libraries' 'use client' directives mean nothing without a server.
      rolldownOptions: {
        moduleTypes,
        checks: { moduleLevelDirective: false, bundlerTimings: false },
      },
    },
    server: address,
    preview: address,
  };
};
