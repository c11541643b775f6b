import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';

/** Choices that belong to the device, and so outlast a sign-out. */
export const preferencesSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']).default('system'),
  accent: z.string().default('indigo'),
  feedOrder: z.enum(['newest', 'soonest']).default('newest'),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: preferencesSchema.parse({}),
  reducers: {
    preferencesChanged: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
  selectors: { selectPreferences: (state) => state },
});

export const { preferencesChanged } = preferencesSlice.actions;
export const { selectPreferences } = preferencesSlice.selectors;
