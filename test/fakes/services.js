import {createFakeAudioEngine} from './audioEngine';
import {createFakeFileSystem} from './fileSystem';
import {STORED_INIT_PATCH} from './storedInitPatch';

function createFakeKeyValueStorage(isFirstLaunch) {
  const initEntry = [STORED_INIT_PATCH.name, STORED_INIT_PATCH.value];
  const items = new Map(isFirstLaunch ? [] : [initEntry]);
  return {
    items,
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
    removeItem: async key => items.delete(key),
  };
}

/** `queueFiles({name: contents})` sets the next pick; an Error is a failed copy. */
function createFakeFilePicker(fileSystem) {
  const selections = [];
  async function copyToCache([name, contents]) {
    if (contents instanceof Error) {
      return {name, error: contents};
    }
    const path = `${fileSystem.cacheDirectory}/${name}`;
    await fileSystem.writeBytes(path, Buffer.from(contents));
    return {path, name, size: await fileSystem.getSize(path)};
  }
  return {
    queueFiles: contentsByName => selections.push(contentsByName),
    pickFiles({onCopyStart} = {}) {
      const entries = Object.entries(selections.shift() ?? {});
      if (entries.length > 0) {
        onCopyStart?.(entries.map(([name]) => name));
      }
      return Promise.all(entries.map(copyToCache));
    },
  };
}

/** The sound of a file that starts with `ftyp` is the rest of it. */
function createFakeSystemDecoder(fileSystem) {
  return {
    decodeSection: jest.fn(async (path, wavPath) => {
      const sound = await fileSystem.readText(path, {position: 'ftyp'.length});
      await fileSystem.writeText(wavPath, sound);
      return 0;
    }),
  };
}

/** Like Android's, it drops text longer than `maxLength` with no error. */
function createFakeClipboard() {
  const clipboard = {
    text: '',
    maxLength: Infinity,
    getText: async () => clipboard.text,
    async setText(text) {
      clipboard.text =
        text.length > clipboard.maxLength ? clipboard.text : text;
    },
  };
  return clipboard;
}

function createFakeAppState() {
  const listeners = new Set();
  let isActive = true;
  return {
    isActive: () => isActive,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setActive(value) {
      isActive = value;
      listeners.forEach(listener => listener());
    },
  };
}

/** `answer` is what the user chooses when asked. */
function createFakeMicrophonePermission() {
  const permission = {
    status: 'granted',
    answer: 'granted',
    getStatus: async () => permission.status,
    request: async () => (permission.status = permission.answer),
    openSettings: jest.fn(async () => {}),
  };
  return permission;
}

/** Passing an earlier `fileSystem` and `keyValueStorage` simulates a restart. */
export function createFakeServices({
  isPlugin = false,
  isFirstLaunch = false,
  fileSystem = createFakeFileSystem(),
  keyValueStorage = createFakeKeyValueStorage(isFirstLaunch),
} = {}) {
  return {
    instance: {
      id: isPlugin ? 'plugin-1' : 'standalone',
      isPlugin,
      setPreferredViewSize: jest.fn(),
    },
    appState: createFakeAppState(),
    audioEngine: createFakeAudioEngine({fileSystem}),
    fileSystem,
    keyValueStorage,
    filePicker: createFakeFilePicker(fileSystem),
    systemDecoder: createFakeSystemDecoder(fileSystem),
    clipboard: createFakeClipboard(),
    ...(!isPlugin && {microphonePermission: createFakeMicrophonePermission()}),
    share: {shareFile: jest.fn(async () => {})},
    haptics: {tick: jest.fn()},
  };
}
