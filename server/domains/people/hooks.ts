import type { UserRow } from '../../db/schema/accounts'
import { hook } from '../../hooks'

/** Runs with the account locked and still whole. */
export const accountErased = hook<UserRow>('account erased')

/** A tenant or an owner has joined someone's staff. The row, which is locked, is as it was before. */
export const becameStaff = hook<UserRow>('became staff')
