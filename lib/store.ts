import AsyncStorage from '@react-native-async-storage/async-storage'
import {
  combineReducers,
  configureStore,
  isRejectedWithValue,
  type Middleware
} from '@reduxjs/toolkit'
import { persistReducer } from 'redux-persist'

import { api, everythingChanged } from './api/base'
import { statusOf } from './api/errors'
import { announceFailure } from './failures'
import { draftsSlice } from './offline/draftsSlice'
import { mirrorAnswers } from './offline/mirrorAnswers'
import { STORED_VERSION, upgradeStored } from './offline/upgrades'
import { uploadsSlice } from './photos/uploadsSlice'
import { sessionSlice } from './session/slice'

/** A failed write is announced by whoever sent it, since only they can repeat what follows it. */
const announceFailedReads: Middleware =
  ({ dispatch }) =>
  (next) =>
  (action) => {
    if (isRejectedWithValue(action) && action.type.startsWith('api/executeQuery')) {
      const status = statusOf(action.payload) ?? 0
      if (status >= 500) announceFailure(action.payload, () => dispatch(everythingChanged()))
    }
    return next(action)
  }

const reducer = combineReducers({
  api: api.reducer,
  session: sessionSlice.reducer,
  drafts: draftsSlice.reducer,
  uploads: uploadsSlice.reducer
})

export type AppState = ReturnType<typeof reducer>

export const store = configureStore({
  reducer: persistReducer(
    {
      key: 'account',
      storage: AsyncStorage,
      whitelist: ['session', 'drafts'],
      version: STORED_VERSION,
      migrate: upgradeStored,
      // With a timeout, a slow disk would read as empty, and the drafts would be written over.
      timeout: 0
    },
    reducer
  ),
  middleware: (defaults) =>
    defaults({ serializableCheck: false, immutableCheck: false }).concat(
      api.middleware,
      mirrorAnswers,
      announceFailedReads
    )
})
