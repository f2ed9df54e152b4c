import {createSlice, nanoid} from '@reduxjs/toolkit';
import {describeError} from '../../utils/UserError';

const noticeSlice = createSlice({
  name: 'notice',
  initialState: null,
  reducers: {
    /** Payload: `{kind: 'info' | 'success' | 'error', message, detail}` */
    noticeShown: {
      prepare: notice => ({payload: {id: nanoid(), kind: 'info', ...notice}}),
      reducer: (_, {payload}) => payload,
    },
    noticeHidden: (notice, {payload: id}) =>
      notice?.id === id ? null : notice,
  },
});

export const {noticeShown, noticeHidden} = noticeSlice.actions;

/** A UserError speaks for itself; any other error is shown as `fallback`. */
export function errorShown(error, fallback) {
  return noticeShown({kind: 'error', ...describeError(error, fallback)});
}

export default noticeSlice.reducer;
