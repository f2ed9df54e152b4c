import {createId} from '../../src/utils/createId';

function chooseFiles(allowMultiple) {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.multiple = allowMultiple;
    input.onchange = () => resolve([...input.files]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export function createBrowserFilePicker(fileSystem) {
  async function copyToCache(file) {
    const path = `${fileSystem.cacheDirectory}/${createId()}`;
    // The storage keeps a Blob as it is, so the file is not read here.
    await fileSystem.writeBytes(path, file);
    return {path, name: file.name, size: file.size};
  }
  return {
    async pickFiles({allowMultiple = false}) {
      return Promise.all((await chooseFiles(allowMultiple)).map(copyToCache));
    },
  };
}

/** A download stands in for the share sheet. */
export function createBrowserShare(fileSystem) {
  return {
    async shareFile({path, mimeType}) {
      const bytes = await fileSystem.readBytes(path);
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([bytes], {type: mimeType}));
      link.download = path.split('/').pop();
      link.click();
      URL.revokeObjectURL(link.href);
    },
  };
}
