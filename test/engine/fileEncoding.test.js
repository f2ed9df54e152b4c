import {createHash} from 'node:crypto';
import fs from 'node:fs';
import {
  createOfflineEngine,
  createTemporaryPath,
  writeTemporaryFile,
} from './harness';

const engine = createOfflineEngine();

// Around the padding boundaries of SHA-256 and base64, and the size of one read.
const BYTE_COUNTS = [0, 1, 2, 55, 56, 64, 196608, 400001];

function createBytes(byteCount) {
  return createHash('shake128', {outputLength: byteCount}).digest();
}

async function extractBase64(text, offset) {
  const targetPath = createTemporaryPath();
  const endOffset = await engine.extractBase64(
    writeTemporaryFile(text),
    offset,
    targetPath,
  );
  return {endOffset, bytes: fs.readFileSync(targetPath)};
}

test.each(BYTE_COUNTS)(
  "the hash of %d bytes equals Node's",
  async byteCount => {
    const bytes = createBytes(byteCount);

    expect(await engine.hashFile(writeTemporaryFile(bytes))).toBe(
      createHash('sha256').update(bytes).digest('hex'),
    );
  },
);

test.each(BYTE_COUNTS)(
  "the appended base64 of %d bytes equals Node's",
  async byteCount => {
    const bytes = createBytes(byteCount);
    const targetPath = writeTemporaryFile('<sample>');

    await engine.appendBase64(writeTemporaryFile(bytes), targetPath);

    expect(fs.readFileSync(targetPath, 'utf8')).toBe(
      `<sample>${bytes.toString('base64')}`,
    );
  },
);

test('wrapped base64 is extracted up to the closing tag', async () => {
  const original = createBytes(400001);
  const lines = original.toString('base64').replace(/.{75}/g, '$&\r\n\t ');
  const text = `<sample>\n${lines}\n</sample>`;

  const {endOffset, bytes} = await extractBase64(text, '<sample>'.length);

  expect(bytes.equals(original)).toBe(true);
  expect(text.slice(endOffset)).toBe('</sample>');
});

test('base64 needs no padding', async () => {
  expect((await extractBase64('aGk<', 0)).bytes.toString()).toBe('hi');
});

test('extraction stops at a digit that follows padding', async () => {
  expect((await extractBase64('aGk=aGk=', 0)).endOffset).toBe(4);
});

test('base64 that ends inside a byte is rejected', async () => {
  await expect(extractBase64('aGVsb<', 0)).rejects.toMatchObject({
    code: 'unreadable',
  });
});
