import { linkKinds, openRecordLink, pathOfToken, type LinkKind } from '@/contract/links'

import { transactionRoute, type Domain } from '../../http/route'
import { pathOfShortLink } from '../../notices/links'
import { open } from './opening'
import { dropEndedLinks } from './service'

/** The token's first letter picks the screen, so that a chat app's preview reads and learns nothing. */
function pathOf(given: string): string {
  // A link that ends a sentence is often copied with the full stop.
  const token = /^[\w-]{0,100}/.exec(given)?.[0] ?? ''
  const kinds = Object.keys(linkKinds) as LinkKind[]
  const kind = kinds.find((each) => token.startsWith(linkKinds[each].letter))
  return kind ? pathOfToken(kind, token) : pathOfShortLink(token)
}

export const links: Domain = {
  routes: [transactionRoute(openRecordLink, (tx, { body }) => open(tx, body.token))],
  jobs: [dropEndedLinks],
  setUp(scope) {
    scope.get<{ Querystring: { t?: unknown } }>(
      '/l',
      { schema: { hide: true } },
      (request, reply) => reply.redirect(`/app${pathOf(String(request.query.t ?? ''))}`)
    )
  }
}
