import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Account } from '../api/api';

export interface SessionState {
  /** Null uses the address that the app was built with. */
  serverUrl: string | null;
  account: Account | null;
  /** The email of a user whose session the server ended. */
  expiredFor: string | null;
}

const initialState: SessionState = { serverUrl: null, account: null, expiredFor: null };

export const session = createSlice({
  name: 'session',
  initialState,
  reducers: {
    serverChosen: (state, { payload }: PayloadAction<string>) => ({ ...state, serverUrl: payload }),
    signedIn: (state, { payload }: PayloadAction<Account>) => ({
      ...state,
      account: payload,
      expiredFor: null,
    }),
    signedOut: state => ({ ...state, account: null, expiredFor: null }),
    expired: state => ({
      ...state,
      account: null,
      expiredFor: state.account?.user.email ?? state.expiredFor,
    }),
  },
});
