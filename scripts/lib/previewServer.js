const {once} = require('node:events');
const http = require('node:http');
const path = require('node:path');
const connect = require('connect');
const Metro = require('metro');
const serveStatic = require('serve-static');
const {stageAssets} = require('../stageAssets');
const {buildEngineAssets} = require('./buildEngineAssets');
const {BUILD_DIRECTORY, PROJECT_DIRECTORY} = require('./paths');

const HOST = '127.0.0.1';
const METRO_CONFIG_PATH = path.join(PROJECT_DIRECTORY, 'dev/metro.config.js');
const PUBLIC_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/public');
const ASSET_DIRECTORY = path.join(BUILD_DIRECTORY, 'preview');
const BUNDLE_PATH = '/dev/index.bundle?platform=web&dev=false&minify=false';

async function buildBundle(url) {
  const response = await fetch(url + BUNDLE_PATH);
  const body = await response.text();
  if (!response.ok) {
    throw new Error(`Metro returned status ${response.status}: ${body}`);
  }
}

/** Resolves to `{url, close}` once the page is built. Port 0 picks a free one. */
async function startPreviewServer({port, watch}) {
  stageAssets(ASSET_DIRECTORY);
  const metroConfig = await Metro.loadConfig({config: METRO_CONFIG_PATH});
  const config = {...metroConfig, reporter: {update() {}}};
  const metro = await Metro.createConnectMiddleware(config, {watch});
  const app = connect()
    .use(serveStatic(PUBLIC_DIRECTORY, {extensions: ['html']}))
    .use(serveStatic(ASSET_DIRECTORY))
    .use(metro.middleware);
  const server = http.createServer(app).listen(port, HOST);
  await once(server, 'listening');
  const url = `http://localhost:${server.address().port}`;
  await Promise.all([
    buildBundle(url),
    buildEngineAssets(path.join(ASSET_DIRECTORY, 'engine')),
  ]);
  return {
    url,
    async close() {
      server.closeAllConnections();
      server.close();
      await metro.end();
    },
  };
}

module.exports = {startPreviewServer};
