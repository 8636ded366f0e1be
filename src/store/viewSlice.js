import { createSelector, createSlice } from '@reduxjs/toolkit';
import { toCalendarDate } from '../domain/calendarDates';
import { createFormatters } from '../domain/formatters';

const viewSlice = createSlice({
  name: 'view',
  initialState: { today: null, languageTag: null, decimalSeparator: null, searchQuery: '' },
  reducers: {
    setDateAndLocale(state, action) {
      Object.assign(state, action.payload);
    },
    setSearchQuery(state, action) {
      state.searchQuery = action.payload;
    },
  },
});

export const viewReducer = viewSlice.reducer;
export const { setSearchQuery } = viewSlice.actions;

export function refreshDateAndLocale() {
  return (dispatch, _getState, { services }) => {
    const { languageTag, decimalSeparator } = services.locale.getLocale();
    const today = toCalendarDate(services.clock.now());
    dispatch(viewSlice.actions.setDateAndLocale({ today, languageTag, decimalSeparator }));
  };
}

const selectToday = (state) => state.view.today;
export const selectDecimalSeparator = (state) => state.view.decimalSeparator;
export const selectSearchQuery = (state) => state.view.searchQuery;
export const selectFormatters = createSelector(
  [(state) => state.view.languageTag, selectToday],
  createFormatters,
);
