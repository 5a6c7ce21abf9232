import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import { signedOut } from '@/lib/session/slice'

/** The share of each running upload that has been sent, by staged photo. */
export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState: {} as Record<string, number>,
  reducers: {
    uploadProgressed(uploads, { payload }: PayloadAction<{ id: string; fraction: number }>) {
      uploads[payload.id] = payload.fraction
    },
    uploadEnded(uploads, { payload: id }: PayloadAction<string>) {
      delete uploads[id]
    }
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => ({}))
})

export const { uploadProgressed, uploadEnded } = uploadsSlice.actions
