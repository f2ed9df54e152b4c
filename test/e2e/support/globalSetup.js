const {startPreviewServer} = require('../../../scripts/lib/previewServer');

// PREVIEW_URL points the tests at a running `npm run dev`.
module.exports = async () => {
  if (!process.env.PREVIEW_URL) {
    globalThis.previewServer = await startPreviewServer({
      port: 0,
      watch: false,
    });
    process.env.PREVIEW_URL = globalThis.previewServer.url;
  }
};
