import { DAY, HOUR, MINUTE } from '@/contract/time'

import type { Context } from '../../context'
import { networkOf } from '../../networks'
import type { Allowance, RateLimit } from '../../rate-limits'
import { holderOf } from '../people'
import { readDeviceKey } from './tokens'

/** Who asks for a code or enters one. */
export interface Asker {
  address: string
  deviceKey?: string
}

export const askerOf = (call: {
  request: { ip: string }
  body: { deviceKey?: string }
}): Asker => ({
  address: networkOf(call.request.ip),
  deviceKey: call.body.deviceKey
})

interface CodeLimits {
  /** For one address or known device at one contact. */
  own: RateLimit[]
  /** For all strangers at one contact, and apart from them for all of its known devices. */
  strangers: RateLimit
  knownDevices: RateLimit
}

const WRONG = 'Too many wrong codes'
const SENT = 'Too many codes were requested'

/**
 * Any 24 hours touch two daily windows, and a code has a million values. So the odds stay below
 * 1 in 10,000 at a contact, 2 × (24 + 20), and for strangers at an account with two, 2 × 2 × 24.
 */
const guessLimits: CodeLimits = {
  own: [
    { name: 'own-guesses', max: 5, window: 15 * MINUTE, message: WRONG },
    { name: 'own-guesses-a-day', max: 10, window: DAY, message: WRONG }
  ],
  strangers: { name: 'guesses-a-day', max: 24, window: DAY, message: WRONG },
  knownDevices: { name: 'device-guesses-a-day', max: 20, window: DAY, message: WRONG }
}

const sendLimits: CodeLimits = {
  own: [
    { name: 'own-codes', max: 8, window: 15 * MINUTE, message: SENT },
    { name: 'own-codes-a-day', max: 12, window: DAY, message: SENT }
  ],
  strangers: { name: 'codes-a-day', max: 30, window: DAY, message: SENT },
  knownDevices: { name: 'device-codes-a-day', max: 30, window: DAY, message: SENT }
}

// Many phones share one address on a mobile network, so these two are far looser.
export const codesFromAddress: RateLimit = {
  name: 'codes-from-address',
  max: 100,
  window: HOUR,
  message: SENT
}
export const guessesAtNoCode: RateLimit = {
  name: 'guesses-at-no-code',
  max: 50,
  window: 15 * MINUTE,
  message: WRONG
}

export interface Allowances {
  guesses: Allowance[]
  sends: Allowance[]
  isKnownDevice: boolean
  /** What a right code resets. Shared guesses stay counted, or each sign-in would help a guesser. */
  resetByRightCode: Allowance[]
}

async function knownDeviceId(
  ctx: Context,
  identifier: string,
  deviceKey?: string
): Promise<string | undefined> {
  if (!deviceKey) return undefined
  const holder = await holderOf(ctx, identifier)
  return holder && readDeviceKey(ctx, holder.id, deviceKey)
}

/**
 * One address has only a part of a contact's allowance, and a device that has signed in to the
 * contact's account draws on one that strangers cannot reach (OWASP's device cookies).
 */
export async function allowancesOf(
  ctx: Context,
  identifier: string,
  { address, deviceKey }: Asker
): Promise<Allowances> {
  const deviceId = await knownDeviceId(ctx, identifier, deviceKey)
  const own = (limits: CodeLimits): Allowance[] =>
    limits.own.map((limit) => ({ limit, subject: `${identifier} ${deviceId ?? address}` }))
  const all = (limits: CodeLimits): Allowance[] => [
    ...own(limits),
    { limit: deviceId ? limits.knownDevices : limits.strangers, subject: identifier }
  ]
  return {
    guesses: all(guessLimits),
    sends: all(sendLimits),
    isKnownDevice: !!deviceId,
    resetByRightCode: [...own(guessLimits), ...all(sendLimits)]
  }
}
