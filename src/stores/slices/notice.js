import {createSlice, nanoid} from '@reduxjs/toolkit';
import {UserError} from '../../utils/UserError';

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
  const {message, detail} = error instanceof UserError ? error : fallback;
  return noticeShown({kind: 'error', message, detail});
}

export default noticeSlice.reducer;
