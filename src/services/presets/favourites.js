import {createSerialQueue} from '../../utils/createSerialQueue';

/**
 * The ids of the favourite presets of both banks. Each is an empty file, so the
 * app and its plug-in instances share them and never overwrite one another.
 */
export function createFavourites({fileSystem}) {
  const directory = `${fileSystem.documentDirectory}/favourites`;
  const enqueue = createSerialQueue();

  async function readIds() {
    await fileSystem.makeDirectory(directory);
    const files = await fileSystem.listDirectory(directory);
    return files.map(({name}) => name);
  }

  /** Resolves with the ids after the change. */
  const setFavourite = (id, isFavourite) =>
    enqueue(async () => {
      const path = `${directory}/${id}`;
      if ((await readIds()).includes(id) !== isFavourite) {
        await (isFavourite
          ? fileSystem.writeText(path, '')
          : fileSystem.remove(path));
      }
      return readIds();
    });

  return {listIds: () => enqueue(readIds), setFavourite};
}
