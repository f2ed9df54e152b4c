/** Resolves with the first result of `readValue` that `isExpected`. */
export async function waitUntil(
  readValue,
  isExpected = Boolean,
  {timeoutMs = 20000, intervalMs = 100} = {},
) {
  const deadline = Date.now() + timeoutMs;
  let value = await readValue();
  while (!isExpected(value)) {
    if (Date.now() > deadline) {
      throw new Error(`Timeout after ${timeoutMs} ms: ${readValue}`);
    }
    await new Promise(resolve => setTimeout(resolve, intervalMs));
    value = await readValue();
  }
  return value;
}
