import type { Access, RecordLinkKind } from '@/contract/endpoint'

import type { Actor } from '../actor'
import type { Context } from '../context'
import { createAuthenticator, type SignIn } from '../domains/auth'
import { ApiError, forbidden, notFound } from '../errors'
import { createRequestMeter } from './request-meter'

/** The kinds of link that a call admits, and where the caller is. */
interface LinkTerms {
  kinds: readonly RecordLinkKind[]
  address: string
}

/** What every request and socket event passes first. */
export interface Guard {
  /** Checks the token, the person's rate, and their role or rights. */
  admit(token: unknown, access: Exclude<Access, 'public'>, links?: LinkTerms): Promise<SignIn>
  admitStranger(address: string): void
  stop(): void
}

export function createGuard(ctx: Context): Guard {
  const authenticate = createAuthenticator(ctx)
  const meter = createRequestMeter(ctx)
  return {
    async admit(token, access, links) {
      const signIn = await authenticate(token)
      const { id, role, rights, link } = signIn.actor
      // Any number of people hold one listing's link.
      if (links && link?.kind === 'listing') meter.countAddress(links.address)
      else meter.countPerson(id)
      if (link && !links?.kinds.includes(link.kind)) throw forbidden('A link cannot do this')
      if (access === 'signed-in') return signIn
      if (!role) throw forbidden('Finish setting up your account first')
      if (![role, ...rights].some((held) => access.includes(held))) throw forbidden()
      return signIn
    },
    admitStranger: meter.countAddress,
    stop: meter.stop
  }
}

export function assertLinkOpens({ link }: Actor, params: unknown): void {
  const { id } = params as { id?: string }
  if (link && id && id.toLowerCase() !== link.subjectId) throw notFound()
}

/** One tradesperson has a link for each job, and none may read the answers kept for another. */
export function assertLinkWrote(actor: Actor, path: string): void {
  const [, id] = /^\/tickets\/([^/]+)/.exec(path) ?? []
  assertLinkOpens(actor, { id })
}

export function assertLinkWrites({ link }: Actor): void {
  if (link?.isReadOnly) throw new ApiError(403, 'read_only', 'This link can only be read now')
}
