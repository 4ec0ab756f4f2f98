import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { OutboxItem } from '../../domain/outbox';

interface OutboxState {
  /** In the order of saving. */
  items: readonly OutboxItem[];
}

const initialState: OutboxState = { items: [] };

/** Mirrors the outbox on disk. Change it through the thunks, never by dispatching here. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    setOutboxItems(_state, { payload }: PayloadAction<readonly OutboxItem[]>): OutboxState {
      return { items: payload };
    },
  },
});

export const { setOutboxItems } = outboxSlice.actions;
