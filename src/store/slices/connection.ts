import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const initialState = { isOffline: false };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    connectionChanged: (_state, { payload }: PayloadAction<typeof initialState>) => payload,
  },
});

export const { connectionChanged } = connectionSlice.actions;
