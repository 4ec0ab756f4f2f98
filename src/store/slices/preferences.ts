import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PermissionName } from '../../device/permissions';

interface PreferencesState {
  /** Permissions whose primer the user has answered, so that it does not return unasked. */
  answeredPrimers: PermissionName[];
  accessSubject: 'person' | 'vehicle';
  csvDelimiter: ',' | ';' | null;
  hasInvitedMember: boolean;
  /** Facilities whose setup card the user has hidden. */
  hiddenSetupFacilityIds: string[];
  /** By facility id: the `sequenceNumber` of the last chat message that the user has seen. */
  lastReadSequenceNumbers: Record<string, number>;
}

const initialState: PreferencesState = {
  answeredPrimers: [],
  accessSubject: 'vehicle',
  csvDelimiter: null,
  hasInvitedMember: false,
  hiddenSetupFacilityIds: [],
  lastReadSequenceNumbers: {},
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    updatePreferences(state, { payload }: PayloadAction<Partial<PreferencesState>>) {
      return { ...state, ...payload };
    },
  },
});

export const { updatePreferences } = preferencesSlice.actions;
