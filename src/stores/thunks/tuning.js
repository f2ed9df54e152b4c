import {readTuningTable} from '../../services/readTuningTable';
import {settingsChanged} from '../slices/settings';

/** Rejects, and keeps the current table, if the picked files are not valid. */
export const pickTuningTable =
  () =>
  async (dispatch, getState, {filePicker, fileSystem}) => {
    const files = await filePicker.pickFiles({
      kind: 'tuning',
      allowMultiple: true,
    });
    if (files.length === 0) {
      return;
    }
    try {
      const currentTable = getState().settings.tuningTable;
      const tuningTable = await readTuningTable(
        fileSystem,
        files,
        currentTable,
      );
      dispatch(settingsChanged({tuningTable}));
    } finally {
      // The copies are in the cache, which the system clears if this fails.
      await Promise.allSettled(files.map(({path}) => fileSystem.remove(path)));
    }
  };
