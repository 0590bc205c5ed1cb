// Serves what `react-native start` serves. That command also asks GitHub for the latest release and
// downloads the DevTools app, whereas this one stays on loopback and opens DevTools in Chrome.
const {createDevServerMiddleware} = require('@react-native-community/cli-server-api');
const {createDevMiddleware} = require('@react-native/dev-middleware');
const Metro = require('metro');

async function startMetro(host, port) {
  const config = await Metro.loadConfig({port});
  const devServer = createDevServerMiddleware({host, port, watchFolders: config.watchFolders});
  const devTools = createDevMiddleware({
    serverBaseUrl: `http://${host}:${port}`,
    unstable_experiments: {enableStandaloneFuseboxShell: false},
  });
  await Metro.runServer(config, {
    host,
    unstable_extraMiddleware: [devServer.middleware, devTools.middleware],
    websocketEndpoints: {...devServer.websocketEndpoints, ...devTools.websocketEndpoints},
  });
  console.log('Metro is listening');
}

startMetro(process.argv[2], Number(process.argv[3]));
