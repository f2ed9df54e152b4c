import {createSlice, isAnyOf, nanoid} from '@reduxjs/toolkit';
import {getErrorText} from '../../utils/UserError';
import {editUndone} from './history';
import {isPatchEdit, patchLoaded} from './patch';

const noticeSlice = createSlice({
  name: 'notice',
  initialState: null,
  reducers: {
    /**
     * Payload: `{kind: 'info' | 'success' | 'error', message, detail, button}`.
     * The optional `button`, `{title, action}`, dispatches its action.
     */
    noticeShown: {
      prepare: notice => ({payload: {id: nanoid(), kind: 'info', ...notice}}),
      reducer: (_, {payload}) => payload,
    },
    noticeHidden: (notice, {payload: id}) =>
      notice?.id === id ? null : notice,
  },
  // A button acts on the sound as it was when its notice appeared.
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(isPatchEdit, patchLoaded, editUndone), notice =>
      notice?.button ? null : notice,
    ),
});

export const {noticeShown, noticeHidden} = noticeSlice.actions;

/** A UserError speaks for itself; any other error is shown as `fallback`. */
export function errorShown(error, fallback) {
  return noticeShown({kind: 'error', ...getErrorText(error, fallback)});
}

export default noticeSlice.reducer;
