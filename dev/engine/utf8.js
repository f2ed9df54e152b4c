// An AudioWorklet has no TextEncoder or TextDecoder, so these go through the
// percent-encoding of UTF-8 that the language itself provides.

export function encodeUtf8(text) {
  const tokens = encodeURIComponent(text).match(/%..|./g) ?? [];
  return tokens.map(token =>
    token.length === 1 ? token.charCodeAt(0) : parseInt(token.slice(1), 16),
  );
}

export function decodeUtf8(bytes) {
  const tokens = Array.from(
    bytes,
    byte => `%${byte.toString(16).padStart(2, '0')}`,
  );
  return decodeURIComponent(tokens.join(''));
}
