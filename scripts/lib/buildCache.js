const crypto = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const {setTimeout: sleep} = require('node:timers/promises');
const {BUILD_DIRECTORY} = require('./paths');

const CACHE_DIRECTORY = path.join(BUILD_DIRECTORY, 'cache');
const LOCK_POLL_INTERVAL_MS = 200;
const LOCK_REFRESH_INTERVAL_MS = 1000;
const LOCK_TIMEOUT_MS = 15000;

const hashText = text => crypto.hash('sha256', text);

// Serializing the engine's sources whole would take tens of megabytes.
const hashStrings = (_, value) =>
  typeof value === 'string' ? hashText(value) : value;

/** Returns a cache path that changes whenever `inputs` (JSON data) changes. */
function getCachePath(fileName, inputs) {
  const {name, ext} = path.parse(fileName);
  const hash = hashText(JSON.stringify(inputs, hashStrings)).slice(0, 16);
  return path.join(CACHE_DIRECTORY, `${name}-${hash}${ext}`);
}

function tryLock(lockPath) {
  try {
    fs.writeFileSync(lockPath, '', {flag: 'wx'});
    return true;
  } catch (error) {
    if (error.code !== 'EEXIST') {
      throw error;
    }
  }
  // A lock that is no longer refreshed was left by a killed process.
  const lock = fs.statSync(lockPath, {throwIfNoEntry: false});
  if (lock && Date.now() - lock.mtimeMs > LOCK_TIMEOUT_MS) {
    fs.rmSync(lockPath, {force: true});
  }
  return false;
}

async function writeWhileLocked(cachePath, lockPath, createContent) {
  const refreshTimer = setInterval(
    () => fs.writeFileSync(lockPath, ''),
    LOCK_REFRESH_INTERVAL_MS,
  );
  try {
    const temporaryPath = `${cachePath}.${process.pid}.tmp`;
    fs.writeFileSync(temporaryPath, await createContent());
    fs.renameSync(temporaryPath, cachePath);
  } finally {
    clearInterval(refreshTimer);
    fs.rmSync(lockPath, {force: true});
  }
}

/**
 * Writes the result of `createContent()` to `cachePath` unless the file exists.
 * Concurrent processes, such as the preview and a test run, create it once.
 */
async function ensureCachedFile(cachePath, createContent) {
  const lockPath = `${cachePath}.lock`;
  fs.mkdirSync(CACHE_DIRECTORY, {recursive: true});
  while (!fs.existsSync(cachePath)) {
    if (tryLock(lockPath)) {
      await writeWhileLocked(cachePath, lockPath, createContent);
    } else {
      await sleep(LOCK_POLL_INTERVAL_MS);
    }
  }
  return cachePath;
}

module.exports = {ensureCachedFile, getCachePath};
