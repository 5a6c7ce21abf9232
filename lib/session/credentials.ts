import attempt from 'lodash/attempt'
import isError from 'lodash/isError'

import { refreshTokens, type Tokens } from '@/contract/accounts'
import { MINUTE, SECOND } from '@/contract/time'
import { isTemporary, SIGNED_OUT, statusOf } from '@/lib/api/errors'
import { exchange } from '@/lib/api/transport'
import { deleteSecret, readSecret, writeSecret } from '@/lib/device/secrets'
import { createSignal } from '@/lib/signal'

import { keepDeviceKey } from './deviceKey'

const SECRET = 'credentials'

// The server repeats its answer until the new token is used, so a later call can still ask again.
const RETRY_PAUSES = [0.25, 1, 2].map((seconds) => seconds * SECOND)

type TokenPair = Omit<Tokens, 'deviceKey'>

export interface Credentials extends TokenPair {
  userId: string
  /** When to renew the access token, by this device's clock, which may differ from the server's. */
  renewAt: number
}

interface SignIn {
  credentials: Credentials
  renewal?: Promise<void>
}

let signIn: SignIn | null = null

export const tokensRenewed = createSignal<Credentials>()
export const signInRejected = createSignal()

export const currentCredentials = (): Credentials | undefined => signIn?.credentials

/** Returns a check that throws once the present sign-in has ended, for work that outlasts it. */
export function guardSignIn(): () => void {
  const started = signIn
  return () => {
    if (signIn !== started) throw SIGNED_OUT
  }
}

function toCredentials(userId: string, { accessToken, refreshToken }: TokenPair): Credentials {
  const claims = accessToken.split('.')[1]?.replace(/-/g, '+').replace(/_/g, '/') ?? ''
  const times = attempt((): { iat: number; exp: number } => JSON.parse(atob(claims)))
  const lifetime = (!isError(times) && (times.exp - times.iat) * SECOND) || 5 * MINUTE
  return { userId, accessToken, refreshToken, renewAt: Date.now() + lifetime * 0.8 }
}

async function readStored(): Promise<Credentials | null> {
  const stored = await readSecret(SECRET)
  return stored ? JSON.parse(stored) : null
}

export async function restoreCredentials(): Promise<Credentials | null> {
  const credentials = await readStored()
  signIn = credentials && { credentials }
  return credentials
}

export async function keepCredentials(userId: string, tokens: TokenPair): Promise<void> {
  signIn = { credentials: toCredentials(userId, tokens) }
  await writeSecret(SECRET, JSON.stringify(signIn.credentials))
}

/** Other tabs restart from the disk when the stored copy goes, so it goes after `saveState`. */
export async function forgetCredentials(saveState: () => Promise<unknown>): Promise<void> {
  signIn = null
  await saveState()
  await deleteSecret(SECRET)
}

async function renew(renewing: SignIn, pauses = RETRY_PAUSES): Promise<void> {
  // In a browser, another tab may have spent the refresh token that this one holds.
  const stored = await readStored()
  if (signIn !== renewing) throw SIGNED_OUT
  const { userId, refreshToken } =
    stored?.userId === renewing.credentials.userId ? stored : renewing.credentials
  try {
    const tokens = (await exchange(refreshTokens, { refreshToken })) as Tokens
    if (signIn !== renewing) throw SIGNED_OUT
    renewing.credentials = toCredentials(userId, tokens)
    await writeSecret(SECRET, JSON.stringify(renewing.credentials))
    tokensRenewed.emit(renewing.credentials)
    await keepDeviceKey(tokens.deviceKey)
  } catch (error) {
    if (signIn === renewing && statusOf(error) === 401) signInRejected.emit()
    if (!isTemporary(error) || pauses.length === 0) throw error
    await new Promise((resume) => setTimeout(resume, pauses[0]))
    await renew(renewing, pauses.slice(1))
  }
}

/** However many callers find the same token stale, the server is asked once. */
export async function renewTokens(staleAccessToken: string): Promise<void> {
  const renewing = signIn
  if (renewing?.credentials.accessToken !== staleAccessToken) return
  renewing.renewal ??= renew(renewing).finally(() => (renewing.renewal = undefined))
  await renewing.renewal
}

/**
 * Sends with the access token, and after a 401 once more with a renewed one. An answer that comes
 * after sign-out is dropped, so that it cannot reach the next person.
 */
export async function withAuthorization<Answer>(
  send: (headers: { Authorization: string }) => Promise<Answer>
): Promise<Answer> {
  const sender = signIn
  if (!sender) throw SIGNED_OUT
  const ensureSameSignIn = guardSignIn()
  const sendOnce = (): Promise<Answer> =>
    send({ Authorization: `Bearer ${sender.credentials.accessToken}` }).finally(ensureSameSignIn)

  const { accessToken } = sender.credentials
  try {
    return await sendOnce()
  } catch (error) {
    if (error === SIGNED_OUT || statusOf(error) !== 401) throw error
    await renewTokens(accessToken)
    ensureSameSignIn()
    return sendOnce()
  }
}
