import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import type { User } from '@/contract/accounts'
import type { Plans } from '@/contract/visits'

/** The contact that someone is proving. It outlasts a restart, as reading the code can cause one. */
export interface ContactBeingProven {
  kind: 'either' | 'phone' | 'email'
  identifier: string
  sentAt: number
  /** They have gone back from the code to change it. */
  isBeingChanged?: true
}

/** The visit that a stranger asks for on a listing's link. It outlasts a restart, and their sign-in. */
export interface VisitWish {
  token: string
  changedAt: number
  start?: string
  isVideo?: boolean
  name: string
  typedPhone?: string
  plans?: Plans | null
  /** The number that they have agreed to send it from. */
  phone?: string
}

interface SessionState {
  /** Who is signed in. */
  userId: string | null
  user: User | null
  demo: boolean
  /** Whose drafts wait on this device, after their sign-in ended by itself. */
  draftsOwnerId?: string
  proving?: ContactBeingProven
  wish?: VisitWish
}

const initialState: SessionState = { userId: null, user: null, demo: false }

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn(state, { payload: userId }: PayloadAction<string>) {
      state.userId = userId
      delete state.draftsOwnerId
    },
    userRead(state, { payload: user }: PayloadAction<User>) {
      if (user.id === state.userId) state.user = user
    },
    serverChecked(state, { payload }: PayloadAction<{ demo: boolean }>) {
      state.demo = payload.demo
    },
    provingChanged(state, { payload }: PayloadAction<ContactBeingProven | undefined>) {
      state.proving = payload
    },
    wishChanged(state, { payload }: PayloadAction<VisitWish | undefined>) {
      state.wish = payload
    },
    /** Unlike `signedOut`, it leaves the drafts. */
    signInEnded: ({ demo, userId, draftsOwnerId }) => ({
      ...initialState,
      demo,
      draftsOwnerId: userId ?? draftsOwnerId
    }),
    signedOut: (state) => ({ ...initialState, demo: state.demo })
  }
})

export const {
  signedIn,
  userRead,
  serverChecked,
  provingChanged,
  wishChanged,
  signInEnded,
  signedOut
} = sessionSlice.actions
