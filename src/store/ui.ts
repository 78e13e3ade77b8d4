import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** What one user left on the screens, by key: choices of view and sort, and unfinished forms. */
export type UiState = Record<string, unknown>;

export const ui = createSlice({
  name: 'ui',
  initialState: {} as UiState,
  reducers: {
    loaded: (_state, { payload }: PayloadAction<UiState>) => payload,
    remembered(state, { payload }: PayloadAction<{ key: string; value: unknown }>) {
      state[payload.key] = payload.value;
    },
    forgotten(state, { payload }: PayloadAction<string>) {
      delete state[payload];
    },
  },
});
