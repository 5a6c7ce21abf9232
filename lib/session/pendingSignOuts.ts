import { signOut } from '@/contract/accounts'
import { call } from '@/lib/api/call'
import { statusOf } from '@/lib/api/errors'
import { deleteSecret, readSecret, writeSecret } from '@/lib/device/secrets'

/** The refresh tokens of sign-ins that have ended here, but not yet on the server. */
const SECRET = 'pending-sign-outs'

const readPending = async (): Promise<string[]> => JSON.parse((await readSecret(SECRET)) ?? '[]')

export async function queueSignOut(refreshToken: string): Promise<void> {
  await writeSecret(SECRET, JSON.stringify([...(await readPending()), refreshToken]))
}

/** Rejects at the first that the server has not settled, and keeps it for the next time. */
export async function sendPendingSignOuts(): Promise<void> {
  for (const refreshToken of await readPending()) {
    await call(signOut, { refreshToken }).catch((error: unknown) => {
      if (statusOf(error) !== 401) throw error
    })
    const left = (await readPending()).filter((token) => token !== refreshToken)
    await (left.length ? writeSecret(SECRET, JSON.stringify(left)) : deleteSecret(SECRET))
  }
}
