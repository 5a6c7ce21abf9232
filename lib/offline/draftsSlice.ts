import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import { signedOut } from '@/lib/session/slice'

export type Drafts = Record<string, unknown>

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {} as Drafts,
  reducers: {
    /** `undefined` discards the draft. */
    draftSaved(drafts, { payload }: PayloadAction<{ key: string; value: unknown }>) {
      if (payload.value === undefined) delete drafts[payload.key]
      else drafts[payload.key] = payload.value
    }
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => ({}))
})

export const { draftSaved } = draftsSlice.actions
