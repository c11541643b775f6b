import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Account } from '../../repositories/accounts';

interface SessionState {
  /** False until the device has said who used it last. */
  known: boolean;
  account: Account | null;
}

const initialState: SessionState = { known: false, account: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    accountChanged: (_, { payload }: PayloadAction<Account | null>) => ({ known: true, account: payload }),
  },
  selectors: {
    selectAccount: (state) => state.account,
    /** Empty while signed out, so that a screen on its way out needs no special case. */
    selectUid: (state) => state.account?.uid ?? '',
  },
});

export const { accountChanged } = sessionSlice.actions;
export const { selectAccount, selectUid } = sessionSlice.selectors;
