import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const timeSlice = createSlice({
  name: 'now',
  initialState: 0,
  reducers: { ticked: (_, { payload }: PayloadAction<number>) => payload },
  selectors: { selectNow: (now) => now },
});

export const { ticked } = timeSlice.actions;
export const { selectNow } = timeSlice.selectors;
