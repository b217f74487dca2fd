import { build, createServer, preview } from 'vite';
import { createViteConfig } from './viteConfig.js';

const serveSource = async config => {
  const server = await createServer(config);
  await server.listen();
  // Waits for the dependency bundle, so that the first page load is quick.
  await server.warmupRequest('/main.js');
  await server.waitForRequestsIdle();
  const { depsOptimizer } = server.environments.client;
  await depsOptimizer.scanProcessing;
  await Promise.all(
    depsOptimizer.metadata.depInfoList.map(({ processing }) => processing),
  );
  return server;
};

const serveBuild = async config => {
  // Vite takes React's build from NODE_ENV, not from `mode`.
  process.env.NODE_ENV = config.mode;
  await build(config);
  return preview(config);
};

/**
 * @param appMode 'source' serves the files on disk; 'development' and
 *   'production' serve a build, which loads faster and ignores later edits
 */
export const startAppServer = ({ portOffset, appMode, modelName }) =>
  appMode === 'source'
    ? serveSource(createViteConfig({ portOffset, modelName }))
    : serveBuild(createViteConfig({ portOffset, modelName, mode: appMode }));
