import { createSlice } from '@reduxjs/toolkit';

const reminderStatusSlice = createSlice({
  name: 'reminderStatus',
  initialState: {
    // 'granted', 'requestable' or 'denied'; null until the system has answered
    permission: null,
    isRequestingPermission: false,
    hasScheduleError: false,
  },
  reducers: {
    setReminderStatus(state, action) {
      Object.assign(state, action.payload);
    },
  },
});

export const reminderStatusReducer = reminderStatusSlice.reducer;
export const { setReminderStatus } = reminderStatusSlice.actions;

export const selectReminderStatus = (state) => state.reminderStatus;
