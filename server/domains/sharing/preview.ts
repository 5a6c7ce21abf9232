import escape from 'lodash/escape'

import { PRODUCT_NAME } from '@/contract/product'
import { offerOf } from '@/contract/properties/wording'

import type { Context } from '../../context'
import { ApiError } from '../../errors'
import { listingOfToken, type Shared } from './service'

function tagsOf({ listing }: Pick<Shared, 'listing'>): string {
  const { title, cover, status } = listing
  const openGraph = {
    type: 'website',
    site_name: PRODUCT_NAME,
    title,
    description: `${status === 'available' ? '' : 'Unavailable for now · '}${offerOf(listing)}`,
    // Chat apps drop a picture of more than about 300 KB, which the full size often is.
    ...(cover && { image: cover.thumbUrl })
  }
  return [
    `<title>${escape(title)}</title>`,
    '<meta name="robots" content="noindex" />',
    ...Object.entries(openGraph).map(
      ([name, content]) => `<meta property="og:${name}" content="${escape(content)}" />`
    )
  ].join('\n')
}

/** The tags from which a chat app draws its preview. A link that shows nothing has none. */
export const previewOf = (ctx: Context, token: string): Promise<string | undefined> =>
  listingOfToken(ctx, token).then(tagsOf, (error: unknown) => {
    if (error instanceof ApiError && error.status === 404) return undefined
    throw error
  })
