const path = require('node:path');

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build');

module.exports = {PROJECT_DIRECTORY, BUILD_DIRECTORY};
