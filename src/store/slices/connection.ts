import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { accountChanged } from './session';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { hasNetwork: true, serverAnswers: true },
  reducers: {
    networkChanged(state, { payload }: PayloadAction<boolean>) {
      state.hasNetwork = payload;
    },
    serverChecked(state, { payload }: PayloadAction<boolean>) {
      state.serverAnswers = payload;
    },
  },
  extraReducers: (builder) => {
    // Nothing checks the server while signed out, so an old verdict would lock the sign-in form.
    builder.addCase(accountChanged, (state, { payload }) => {
      if (!payload?.proven) state.serverAnswers = true;
    });
  },
  selectors: {
    selectHasNetwork: (state) => state.hasNetwork,
    selectOffline: (state) => !state.hasNetwork || !state.serverAnswers,
  },
});

export const { networkChanged, serverChecked } = connectionSlice.actions;
export const { selectHasNetwork, selectOffline } = connectionSlice.selectors;
