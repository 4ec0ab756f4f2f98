import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Facility, Membership, Subscription } from '../../domain/types';

export interface AccountDetails {
  email: string;
  memberships: Membership[];
  facilities: Facility[];
  subscriptions: Subscription[];
}

interface AccountState extends AccountDetails {
  userId: string;
  /** False until the details have arrived from the server once. */
  isLoaded: boolean;
  /** Facilities that the user has lost. The phone still holds the shifts worked there. */
  formerFacilities: Facility[];
  selectedFacilityId: string | null;
  consentAcceptedAt: string | null;
}

const initialState: AccountState = {
  userId: '',
  email: '',
  memberships: [],
  facilities: [],
  formerFacilities: [],
  subscriptions: [],
  isLoaded: false,
  selectedFacilityId: null,
  consentAcceptedAt: null,
};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    setUserId(state, { payload }: PayloadAction<string>) {
      state.userId = payload;
    },
    setAccountDetails(state, { payload }: PayloadAction<AccountDetails>) {
      const currentIds = new Set(payload.facilities.map(({ id }) => id));
      const formerFacilities = [...state.formerFacilities, ...state.facilities].filter(
        ({ id }) => !currentIds.has(id),
      );
      return { ...state, ...payload, formerFacilities, isLoaded: true };
    },
    setSelectedFacilityId(state, { payload }: PayloadAction<string>) {
      state.selectedFacilityId = payload;
    },
    setConsentAcceptedAt(state, { payload }: PayloadAction<string>) {
      state.consentAcceptedAt = payload;
    },
  },
});

export const { setUserId, setAccountDetails, setSelectedFacilityId, setConsentAcceptedAt } =
  accountSlice.actions;
