import { createSlice } from '@reduxjs/toolkit';

const viewSlice = createSlice({
  name: 'view',
  initialState: { today: null, searchQuery: '' },
  reducers: {
    setToday(state, action) {
      state.today = action.payload;
    },
    setSearchQuery(state, action) {
      state.searchQuery = action.payload;
    },
  },
});

export const viewReducer = viewSlice.reducer;
export const { setToday, setSearchQuery } = viewSlice.actions;

export const selectToday = (state) => state.view.today;
export const selectSearchQuery = (state) => state.view.searchQuery;
