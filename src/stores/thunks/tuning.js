import {readTuningTable} from '../../services/readTuningTable';
import {selectTuningTable} from '../selectors';
import {tuningTableChanged} from '../slices/tuning';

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
      const currentTable = selectTuningTable(getState());
      const tuningTable = await readTuningTable(
        fileSystem,
        files,
        currentTable,
      );
      dispatch(tuningTableChanged(tuningTable));
    } finally {
      // The copies are in the cache, which the system clears if this fails.
      await Promise.allSettled(files.map(({path}) => fileSystem.remove(path)));
    }
  };
