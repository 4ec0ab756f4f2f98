import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Facility, Membership, Subscription } from '../../domain/types';

export interface AccountDetails {
  email: string;
  memberships: Membership[];
  facilities: Facility[];
  subscriptions: Subscription[];
}

type FormerFacility = Pick<Facility, 'id' | 'name'>;

interface AccountState extends AccountDetails {
  userId: string;
  /** False until the details have arrived from the server once. */
  isLoaded: boolean;
  /** Facilities that the user has lost. The shifts worked there stay in their history. */
  formerFacilities: FormerFacility[];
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
    /** Adds those of `payload` that the phone does not know, as a current or a former facility. */
    addFormerFacilities(state, { payload }: PayloadAction<FormerFacility[]>) {
      const knownIds = new Set(
        [...state.facilities, ...state.formerFacilities].map(({ id }) => id),
      );
      state.formerFacilities.push(...payload.filter(({ id }) => !knownIds.has(id)));
    },
    setSelectedFacilityId(state, { payload }: PayloadAction<string>) {
      state.selectedFacilityId = payload;
    },
    setConsentAcceptedAt(state, { payload }: PayloadAction<string>) {
      state.consentAcceptedAt = payload;
    },
  },
});

export const {
  setUserId,
  setAccountDetails,
  addFormerFacilities,
  setSelectedFacilityId,
  setConsentAcceptedAt,
} = accountSlice.actions;
