import { createSlice } from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    appearance: 'system',
    isOnline: true,
    today: null,
    localeSettings: null,
  },
  reducers: {
    appearanceChanged: (state, { payload }) => {
      state.appearance = payload;
    },
    connectivityChanged: (state, { payload }) => {
      state.isOnline = payload;
    },
    dateChanged: (state, { payload }) => {
      state.today = payload;
    },
  },
});

export const { appearanceChanged, connectivityChanged, dateChanged } =
  deviceSlice.actions;

export const selectAppearance = state => state.device.appearance;
export const selectIsOnline = state => state.device.isOnline;
export const selectToday = state => state.device.today;
export const selectLocaleSettings = state => state.device.localeSettings;
