import {createMemoryFiles} from '../../dev/engine/browser/createMemoryFiles';

// Longer than two of the files' pages.
const CONTENT = Uint8Array.from({length: 600000}, (_, index) => index % 251);

let files;
beforeEach(() => {
  files = createMemoryFiles();
});

function writeFile(path, flags, offset, bytes) {
  const descriptor = files.open(path, flags);
  files.write(descriptor, offset, bytes);
  files.close(descriptor);
}

const takeContents = () =>
  files.takeWrittenFiles().map(({parts}) => Buffer.concat(parts));

test('a read stops at the end of the file', () => {
  files.addFiles([{path: '/input', content: CONTENT}]);
  const output = new Uint8Array(CONTENT.length);

  const byteCount = files.read(files.open('/input', 'r'), 100, output);

  expect(
    Buffer.compare(output.subarray(0, byteCount), CONTENT.subarray(100)),
  ).toBe(0);
});

test('an append follows the contents that the page handed in', () => {
  files.addFiles([{path: '/output', content: CONTENT.subarray(0, 300000)}]);

  writeFile('/output', 'a', 300000, CONTENT.subarray(300000));

  expect(Buffer.compare(takeContents()[0], CONTENT)).toBe(0);
});

test('a file is handed back only once its writer has closed it', () => {
  const descriptor = files.open('/take', 'wx');
  files.write(descriptor, 0, Uint8Array.of(1, 2));
  expect(takeContents()).toEqual([]);

  files.close(descriptor);

  expect(takeContents()).toEqual([Buffer.of(1, 2)]);
});

test('a renamed file is handed back under its new path alone', () => {
  writeFile('/output.tmp', 'wx', 0, CONTENT);

  files.rename('/output.tmp', '/output');

  expect(files.takeWrittenFiles().map(file => file.path)).toEqual(['/output']);
});

test('an existing file is never created again', () => {
  files.addFiles([{path: '/take', content: CONTENT}]);

  expect(() => files.open('/take', 'wx')).toThrow('The file exists');
});
