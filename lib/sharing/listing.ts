import type { PropertySummary } from '@/contract/properties'
import { sharePdf, shareText } from '@/lib/device/share'
import { headingOf, offerOf } from '@/lib/listings/wording'
import { posterPage } from '@/lib/poster'

export const shareListingLink = (listing: PropertySummary, url: string): Promise<void> =>
  shareText(
    `${listing.title}\n${offerOf(listing)}\nSee the photos and pick a time to visit:\n${url}`
  )

/** It names no rent, which changes more often than a sign does. */
export const gateSignOf = (listing: PropertySummary, url: string): string =>
  posterPage({
    name: listing.title,
    above: headingOf(listing),
    title: `To let: ${listing.title}`,
    lead: 'Want to see it? Book a visit from your phone.',
    steps: ['See the photos and the rent.', 'Pick a time to visit. No app is needed.'],
    url
  })

export const shareGateSign = (listing: PropertySummary, url: string): Promise<void> =>
  sharePdf({ name: 'gate-sign.pdf', html: gateSignOf(listing, url) })
