// An AudioWorklet has no TextEncoder or TextDecoder, so these go through the
// percent-encoding of UTF-8 that the language itself provides.

export function encodeUtf8(text) {
  const byteText = unescape(encodeURIComponent(text));
  const bytes = new Uint8Array(byteText.length);
  for (let index = 0; index < bytes.length; index++) {
    bytes[index] = byteText.charCodeAt(index);
  }
  return bytes;
}

export function decodeUtf8(bytes) {
  let byteText = '';
  let isAscii = true;
  for (let index = 0; index < bytes.length; index++) {
    byteText += String.fromCharCode(bytes[index]);
    isAscii &&= bytes[index] < 0x80;
  }
  return isAscii ? byteText : decodeURIComponent(escape(byteText));
}
