const {buildWasm} = require('../../../scripts/lib/buildWasm');

module.exports = async function buildEngine() {
  process.env.SIROCCO_WASM_PATH = await buildWasm();
};
