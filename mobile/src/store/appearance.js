import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSlice } from '@reduxjs/toolkit';

const ITEM = 'appearance';

export const APPEARANCES = ['dark', 'light', 'auto'];

export const appearance = createSlice({
  name: 'appearance',
  initialState: 'dark',
  reducers: { chosen: (state, { payload }) => payload ?? state },
});

export const loadAppearance = () => async (dispatch) =>
  dispatch(appearance.actions.chosen(await AsyncStorage.getItem(ITEM)));

export const chooseAppearance = (choice) => (dispatch) => {
  dispatch(appearance.actions.chosen(choice));
  return AsyncStorage.setItem(ITEM, choice);
};
