import AsyncStorage from '@react-native-async-storage/async-storage'
import {
  combineReducers,
  configureStore,
  isRejectedWithValue,
  type EnhancedStore,
  type Middleware,
  type ThunkDispatch,
  type UnknownAction
} from '@reduxjs/toolkit'
import { persistReducer, type PersistConfig } from 'redux-persist'

import { api, everythingChanged } from './api/base'
import { account, type Caller } from './api/call'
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

export type AppStore = EnhancedStore<AppState> & {
  dispatch: ThunkDispatch<AppState, Caller, UnknownAction>
}

/** A cache whose calls carry this caller's credentials. Only the account's has offline copies. */
export const createStore = (caller: Caller, kept: PersistConfig<AppState>): AppStore =>
  configureStore({
    // With a timeout, a slow disk would read as empty, and the drafts would be written over.
    reducer: persistReducer({ ...kept, timeout: 0 }, reducer),
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: caller },
        serializableCheck: false,
        immutableCheck: false
      }).concat(api.middleware, ...(caller === account ? [mirrorAnswers] : []), announceFailedReads)
  }) as unknown as AppStore

export const store = createStore(account, {
  key: 'account',
  storage: AsyncStorage,
  whitelist: ['session', 'drafts'],
  version: STORED_VERSION,
  migrate: upgradeStored
})
