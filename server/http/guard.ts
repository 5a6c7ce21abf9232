import type { Access } from '@/contract/endpoint'

import type { Context } from '../context'
import { createAuthenticator, type SignIn } from '../domains/auth'
import { forbidden } from '../errors'
import { createRequestMeter } from './request-meter'

/** What every request and socket event passes first. */
export interface Guard {
  /** Checks the token, the person's rate, and their role or rights. */
  admit(token: unknown, access: Exclude<Access, 'public'>): Promise<SignIn>
  admitStranger(address: string): void
  stop(): void
}

export function createGuard(ctx: Context): Guard {
  const authenticate = createAuthenticator(ctx)
  const meter = createRequestMeter(ctx)
  return {
    async admit(token, access) {
      const signIn = await authenticate(token)
      const { id, role, rights } = signIn.actor
      meter.countPerson(id)
      if (access === 'signed-in') return signIn
      if (!role) throw forbidden('Finish setting up your account first')
      if (![role, ...rights].some((held) => access.includes(held))) throw forbidden()
      return signIn
    },
    admitStranger: meter.countAddress,
    stop: meter.stop
  }
}
