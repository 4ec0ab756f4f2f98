import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface DraftsState {
  /** The values of unfinished forms. Each form chooses its key and knows its own shape. */
  byKey: Record<string, object>;
}

const initialState: DraftsState = { byKey: {} };

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    setDraft(state, { payload }: PayloadAction<{ key: string; values: object }>) {
      state.byKey[payload.key] = payload.values;
    },
    removeDraft(state, { payload: key }: PayloadAction<string>) {
      delete state.byKey[key];
    },
  },
});

export const { setDraft, removeDraft } = draftsSlice.actions;
