import { createSlice } from '@reduxjs/toolkit';

/** Counts the mounted components that an employee sees while holding a staff member's phone. */
export const privacyModeSlice = createSlice({
  name: 'privacyMode',
  initialState: { referenceCount: 0 },
  reducers: {
    privacyModeEntered: state => ({ referenceCount: state.referenceCount + 1 }),
    privacyModeExited: state => ({ referenceCount: state.referenceCount - 1 }),
  },
  selectors: { selectIsPrivacyModeActive: state => state.referenceCount > 0 },
});

export const { privacyModeEntered, privacyModeExited } = privacyModeSlice.actions;
export const { selectIsPrivacyModeActive } = privacyModeSlice.selectors;
