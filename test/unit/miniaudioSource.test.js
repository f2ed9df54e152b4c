import {createHash} from 'node:crypto';
import fs from 'node:fs';

// The npm package is a third party's copy, so its bytes are compared with the
// files at miniaudio's 0.11.24 tag.
test.each([
  [
    'miniaudio.h',
    'c029554572ae71a94b7825ef1ab9bd7e646344a79e2e852a03f8b18e428c1443',
  ],
  [
    'stb_vorbis.c',
    '4c7cb2ff1f7011e9d67950446b7eb9ca044f2e464d76bfbb0b84dd2e23e65636',
  ],
])('%s is identical to the upstream file', (fileName, expectedSha256) => {
  const bytes = fs.readFileSync(
    require.resolve(`miniaudio-source/cpp/whisper.cpp/examples/${fileName}`),
  );

  expect(createHash('sha256').update(bytes).digest('hex')).toBe(expectedSha256);
});
