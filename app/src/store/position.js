import { createSlice } from '@reduxjs/toolkit';

/** Where the phone is, rounded, while the app runs. It is never stored. */
export const positionSlice = createSlice({
  name: 'position',
  initialState: { point: null },
  reducers: {
    positionChanged: (position, { payload: point }) => {
      if (
        point?.lat !== position.point?.lat ||
        point?.lng !== position.point?.lng
      )
        position.point = point;
    },
  },
  selectors: { selectPosition: position => position.point },
});

export const { positionChanged } = positionSlice.actions;
export const { selectPosition } = positionSlice.selectors;
