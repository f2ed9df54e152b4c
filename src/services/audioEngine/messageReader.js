/** Reads the fields of a `{numbers, strings}` message in order. */
export function createMessageReader({numbers, strings}) {
  let numberIndex = 0;
  let stringIndex = 0;
  const readNumber = () => numbers[numberIndex++];
  const readArray = (length, readItem = readNumber) =>
    Array.from({length}, () => readItem());

  return {
    readNumber,
    readBoolean: () => readNumber() !== 0,
    readString: () => strings[stringIndex++],
    readArray,
    /** Reads a length, then that many items. */
    readList: readItem => readArray(readNumber(), readItem),
  };
}
