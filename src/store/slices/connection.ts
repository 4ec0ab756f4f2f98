import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ConnectionStatus } from '../../domain/outbox';

interface ConnectionState extends ConnectionStatus {
  isForeground: boolean;
  isChatConnected: boolean;
}

const initialState: ConnectionState = {
  isOnline: true,
  isForeground: true,
  isChatConnected: false,
  isTokenExpired: false,
  isDiskFull: false,
  nextAttemptAtMs: null,
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    updateConnection(state, { payload }: PayloadAction<Partial<ConnectionState>>) {
      Object.assign(state, payload);
    },
  },
});

export const { updateConnection } = connectionSlice.actions;
