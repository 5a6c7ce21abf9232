import type { Photo } from '@/contract/media'
import { MINUTE, SECOND } from '@/contract/time'

import type { Context } from '../../context'
import type { PhotoRow } from '../../db/schema/media'
import { equalInConstantTime, sign } from '../../signing'

const SIGNATURE_LIFE = 10 * MINUTE

export type PhotoUrls = Pick<Photo, 'id' | 'url' | 'thumbUrl'>

const signatureOf = (ctx: Context, id: string, expires: number): string =>
  sign(ctx.config.signingSecret, 'photo', id, expires)

const urlsOf = (ctx: Context, id: string, query: string): PhotoUrls => ({
  id,
  url: `${ctx.origin}/media/${id}${query}`,
  thumbUrl: `${ctx.origin}/media/${id}/thumb${query}`
})

/** For a listing's photo. */
export const publicUrls = (ctx: Context, id: string): PhotoUrls => urlsOf(ctx, id, '')

/** These open for whoever holds them, so make them only for someone who may see the parent. */
export function signedUrls(ctx: Context, id: string): PhotoUrls {
  const expires = Math.floor((ctx.clock.now().getTime() + SIGNATURE_LIFE) / SECOND)
  return urlsOf(ctx, id, `?expires=${expires}&signature=${signatureOf(ctx, id, expires)}`)
}

export function isSignedFor(
  ctx: Context,
  id: string,
  { expires = '', signature = '' }: { expires?: string; signature?: string }
): boolean {
  return (
    Number(expires) * SECOND > ctx.clock.now().getTime() &&
    equalInConstantTime(signature, signatureOf(ctx, id, Number(expires)))
  )
}

export function presentPhoto(
  ctx: Context,
  row: Pick<PhotoRow, 'id' | 'parentType' | 'width' | 'height' | 'order'>
): Photo {
  const urls = row.parentType === 'property' ? publicUrls(ctx, row.id) : signedUrls(ctx, row.id)
  return { ...urls, width: row.width, height: row.height, order: row.order }
}
