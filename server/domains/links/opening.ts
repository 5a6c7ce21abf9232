import type { z } from 'zod'

import { isLinkToken, type openRecordLink } from '@/contract/links'

import type { Context } from '../../context'
import { notFound } from '../../errors'
import { runHooks } from '../../hooks'
import { holderOfLink, makeLinkAccessToken } from '../auth'
import { linkOpened } from './hooks'
import { hashOf } from './service'

export async function open(
  tx: Context,
  token: string
): Promise<z.input<typeof openRecordLink.response>> {
  const tokenHash = hashOf(token)
  const holder = isLinkToken(token) && (await holderOfLink(tx, tokenHash))
  if (!holder) throw notFound()
  const { link, user } = holder
  await runHooks(tx, linkOpened, link)
  return { ...link, user, accessToken: makeLinkAccessToken(tx, tokenHash) }
}
