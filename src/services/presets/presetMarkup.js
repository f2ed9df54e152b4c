import {LIMITS} from '../../constants/limits';
import {
  NotPresetError,
  SAMPLE_PLACEHOLDER,
  SAMPLE_TAIL,
  assertMarkupSize,
  assertPresetSize,
  findSampleData,
  readPreset,
} from '../../formats/preset';

// The file service converts text in JavaScript, so short reads come first.
const SEARCH_LENGTHS = [2 ** 14, 2 ** 17, LIMITS.maxPresetMarkupBytes];
const UTF16_START = /^(\xff\xfe|\xfe\xff)/;
const XML_START = /^(\xef\xbb\xbf)?\s*(<|$)/;
const LATIN1_DECLARATION =
  /^<\?xml[^>]*encoding=["'](iso-8859-1|windows-1252)/i;

function assertXmlStart(bytes) {
  if (UTF16_START.test(bytes)) {
    throw new NotPresetError('It is UTF-16 text. Save it again as UTF-8.');
  }
  if (!XML_START.test(bytes)) {
    throw new NotPresetError("It isn't XML.");
  }
}

/**
 * Returns `{path, size, encoding, dataOffset}`, where `dataOffset` is the byte
 * offset of the sample's base64, or -1 when the file has none.
 */
export async function inspectFile(fileSystem, path) {
  const size = await fileSystem.getSize(path);
  assertPresetSize(size);
  let bytes = '';
  let dataOffset = -1;
  for (const length of SEARCH_LENGTHS) {
    if (dataOffset < 0 && bytes.length < size) {
      // In Latin-1 a character index is a byte offset.
      bytes = await fileSystem.readText(path, {length, encoding: 'latin1'});
      assertXmlStart(bytes);
      dataOffset = findSampleData(bytes)?.dataIndex ?? -1;
    }
  }
  const encoding = LATIN1_DECLARATION.test(bytes) ? 'latin1' : 'utf8';
  return {path, size, encoding, dataOffset};
}

/** Returns an inspected file's XML, with the placeholder for its base64. */
export async function readMarkup(fileSystem, file, dataEndOffset) {
  const {path, size, encoding, dataOffset} = file;
  if (dataOffset < 0) {
    assertMarkupSize(size);
    return fileSystem.readText(path, {encoding});
  }
  assertMarkupSize(size - (dataEndOffset - dataOffset));
  const head = await fileSystem.readText(path, {length: dataOffset, encoding});
  const tail = await fileSystem.readText(path, {
    position: dataEndOffset,
    encoding,
  });
  return head + SAMPLE_PLACEHOLDER + tail;
}

/** Returns readPreset's result for a file that this app wrote, without its base64. */
export async function readStoredPreset(fileSystem, path) {
  const file = await inspectFile(fileSystem, path);
  const dataEndOffset = file.size - SAMPLE_TAIL.length;
  return readPreset(await readMarkup(fileSystem, file, dataEndOffset));
}
