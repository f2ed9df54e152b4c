/* global FileReaderSync */
// IndexedDB is asynchronous and C++ is not. So the page hands a command the
// files that it names, and stores what it wrote; see createLoader.js.

const PAGE_BYTE_COUNT = 256 * 1024;

/** `content` is a Uint8Array, or in a Worker a Blob, which is read on demand. */
function createFile(content = new Uint8Array(0)) {
  const writtenPages = [];
  let cachedPage = {index: -1};

  function loadPage(index) {
    const part = content.slice(
      index * PAGE_BYTE_COUNT,
      (index + 1) * PAGE_BYTE_COUNT,
    );
    const page = new Uint8Array(PAGE_BYTE_COUNT);
    page.set(
      ArrayBuffer.isView(part)
        ? part
        : new Uint8Array(new FileReaderSync().readAsArrayBuffer(part)),
    );
    return page;
  }

  function getPage(index) {
    if (cachedPage.index !== index) {
      cachedPage = {index, bytes: writtenPages[index] ?? loadPage(index)};
    }
    return cachedPage.bytes;
  }

  /** Calls `visit(pagePart, bytesPart, pageIndex)` for each page in the range. */
  function forEachPart(offset, bytes, visit) {
    for (let done = 0; done < bytes.length;) {
      const index = Math.floor((offset + done) / PAGE_BYTE_COUNT);
      const start = (offset + done) % PAGE_BYTE_COUNT;
      const part = getPage(index).subarray(start, start + bytes.length - done);
      visit(part, bytes.subarray(done, done + part.length), index);
      done += part.length;
    }
    return bytes.length;
  }

  const file = {
    size: content.size ?? content.length,
    isWritten: false,
    openCount: 0,
    writerCount: 0,
    read: (offset, output) =>
      forEachPart(
        offset,
        output.subarray(0, Math.max(0, file.size - offset)),
        (pagePart, outputPart) => outputPart.set(pagePart),
      ),
    write(offset, bytes) {
      file.size = Math.max(file.size, offset + bytes.length);
      return forEachPart(offset, bytes, (pagePart, bytesPart, index) => {
        writtenPages[index] = getPage(index);
        pagePart.set(bytesPart);
      });
    },
    /** Returns arrays that the caller may transfer. */
    takeParts: () =>
      Array.from(
        {length: Math.ceil(file.size / PAGE_BYTE_COUNT)},
        (_, index) => {
          const part = getPage(index).subarray(
            0,
            file.size - index * PAGE_BYTE_COUNT,
          );
          return file.openCount > 0 ? part.slice() : part;
        },
      ),
  };
  return file;
}

/** The files of a WebAssembly instance in the browser; see wasm/Imports.h. */
export function createMemoryFiles() {
  const filesByPath = new Map();
  const openFiles = new Map();
  let nextDescriptor = 1;

  const getOpenFile = descriptor => openFiles.get(descriptor).file;

  function getFile(path) {
    if (!filesByPath.has(path)) {
      throw new Error(`No such file: ${path}`);
    }
    return filesByPath.get(path);
  }

  function open(path, flags) {
    const isWriter = flags !== 'r';
    if (flags === 'wx' && filesByPath.has(path)) {
      throw new Error(`The file exists: ${path}`);
    }
    if (isWriter && !filesByPath.has(path)) {
      filesByPath.set(path, createFile());
    }
    const file = getFile(path);
    file.isWritten ||= isWriter;
    file.openCount++;
    file.writerCount += Number(isWriter);
    openFiles.set(nextDescriptor, {file, isWriter});
    return nextDescriptor++;
  }

  return {
    open,
    close(descriptor) {
      const {file, isWriter} = openFiles.get(descriptor);
      file.openCount--;
      file.writerCount -= Number(isWriter);
      openFiles.delete(descriptor);
    },
    getSize: descriptor => getOpenFile(descriptor).size,
    read: (descriptor, offset, output) =>
      getOpenFile(descriptor).read(offset, output),
    write: (descriptor, offset, bytes) =>
      getOpenFile(descriptor).write(offset, bytes),
    truncate(descriptor, size) {
      getOpenFile(descriptor).size = size;
    },
    remove: path => filesByPath.delete(path),
    rename(path, newPath) {
      filesByPath.set(newPath, getFile(path)).delete(path);
    },
    flush(path) {
      getFile(path);
    },

    /** Returns a copy of a range of a file that is being written; throws once it is finished. */
    readOpenFile(path, start, end = Infinity) {
      const file = getFile(path);
      const bytes = new Uint8Array(Math.min(end, file.size) - start);
      file.read(start, bytes);
      return bytes;
    },
    addFiles: inputFiles =>
      inputFiles.forEach(({path, content}) =>
        filesByPath.set(path, createFile(content)),
      ),
    /** Forgets each path that has no writer, and returns the written ones' contents. */
    takeWrittenFiles() {
      const entries = [...filesByPath].filter(
        ([, file]) => file.writerCount === 0,
      );
      entries.forEach(([path]) => filesByPath.delete(path));
      return entries
        .filter(([, file]) => file.isWritten)
        .map(([path, file]) => ({path, parts: file.takeParts()}));
    },
  };
}
