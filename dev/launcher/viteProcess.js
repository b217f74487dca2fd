// Forked by startAppServer, which passes its options as JSON.
import { build, createServer, preview } from 'vite';
import { createViteConfig } from './viteConfig.js';

const ENTRY_MODULES = ['/main.js', '/BrowserApp.js', '/workbench/Workbench.js'];

const serveSource = async config => {
  const server = await createServer(config);
  await server.listen();
  // Transforms the app and bundles its dependencies, so that the first page load is quick.
  await Promise.all(ENTRY_MODULES.map(url => server.warmupRequest(url)));
  await server.waitForRequestsIdle();
  const { depsOptimizer } = server.environments.client;
  await depsOptimizer.scanProcessing;
  await Promise.all(
    depsOptimizer.metadata.depInfoList.map(({ processing }) => processing),
  );
};

const serveBuild = async config => {
  // Vite takes React's build from NODE_ENV, not from `mode`.
  process.env.NODE_ENV = config.mode;
  await build(config);
  await preview(config);
};

const { appMode, ...options } = JSON.parse(process.argv[2]);
process.on('disconnect', () => process.exit());

if (appMode === 'source') {
  await serveSource(createViteConfig(options));
} else {
  await serveBuild(createViteConfig({ ...options, mode: appMode }));
}
process.send('ready');
