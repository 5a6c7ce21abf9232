import { bigint, timestamp, uuid } from 'drizzle-orm/pg-core'

// Keys, indexes and constraints live in ../migrations; a test holds these tables to them.

export const primaryId = () => uuid().primaryKey().defaultRandom()

/** Milliseconds, as in JavaScript, so that a cursor names a row exactly. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 })

export const paise = () => bigint({ mode: 'number' })

/** Orders rows that were written in the same millisecond. */
export const sequence = () => bigint({ mode: 'number' }).generatedAlwaysAsIdentity()
