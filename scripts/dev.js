const {startPreviewServer} = require('./lib/previewServer');

const DEFAULT_PORT = 8080;

console.log('Building the preview…');
startPreviewServer({
  port: Number(process.env.PORT ?? DEFAULT_PORT),
  watch: true,
}).then(
  ({url}) => console.log(`Sirocco:      ${url}\nPlug-in host: ${url}/host`),
  error => {
    console.error(error.message);
    process.exit(1);
  },
);
