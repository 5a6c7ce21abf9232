import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import type { User } from '@/contract/accounts'

interface SessionState {
  /** Whose drafts and cache this device holds. */
  userId: string | null
  user: User | null
  demo: boolean
}

const initialState: SessionState = { userId: null, user: null, demo: false }

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn(state, { payload: userId }: PayloadAction<string>) {
      state.userId = userId
    },
    userRead(state, { payload: user }: PayloadAction<User>) {
      if (user.id === state.userId) state.user = user
    },
    serverChecked(state, { payload }: PayloadAction<{ demo: boolean }>) {
      state.demo = payload.demo
    },
    signedOut: (state) => ({ ...initialState, demo: state.demo })
  }
})

export const { signedIn, userRead, serverChecked, signedOut } = sessionSlice.actions
