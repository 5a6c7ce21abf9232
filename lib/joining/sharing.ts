import escape from 'lodash/escape'
import { renderSVG } from 'uqr'

import { colors } from '@/constants/theme'
import { PRODUCT_NAME } from '@/contract/product'
import { sharePdf, shareText } from '@/lib/device/share'

export interface BuildingLink {
  propertyTitle: string
  url: string
}

/** Scanners need a margin of four squares. The middle level of correction survives a scuffed wall. */
export const QR_OPTIONS = { ecc: 'M', border: 4 } as const

// Fits A4 and Letter, with a title of three lines.
const STYLE = `
  @page { margin: 12mm }
  body { font: 20px/1.4 -apple-system, Roboto, sans-serif; color: ${colors.ink}; text-align: center }
  h1 { font-size: 34px; line-height: 1.15; margin: 8px 0; overflow-wrap: anywhere }
  p { margin: 6px 0 } svg { width: 360px; height: 360px }
  ol { display: inline-block; margin: 0 0 12px; text-align: left }
  .lead { font-size: 26px; font-weight: 600 }
  .link { font: 15px monospace; overflow-wrap: anywhere }
  .name { font-size: 14px; color: ${colors.muted} }`

export const posterOf = ({ propertyTitle, url }: BuildingLink): string => `<!doctype html>
<html lang="en"><head><meta charset="utf-8"><title>Join ${escape(propertyTitle)}</title>
<style>${STYLE}</style></head><body>
<p>For residents of</p>
<h1>${escape(propertyTitle)}</h1>
<p class="lead">Something broken? Report it from your phone.</p>
${renderSVG(url, QR_OPTIONS)}
<div><ol>
<li>Scan this with your phone’s camera.</li>
<li>Confirm your phone number.</li>
<li>Report problems, follow repairs and read notices.</li>
</ol></div>
<p class="link">${escape(url)}</p>
<p class="name">${escape(PRODUCT_NAME)}</p>
</body></html>`

export const sharePoster = (link: BuildingLink): Promise<void> =>
  sharePdf({ name: 'join-poster.pdf', html: posterOf(link) })

export const shareJoinLink = ({ propertyTitle, url }: BuildingLink): Promise<void> =>
  shareText(
    `Do you live at ${propertyTitle}? Join with your phone number to report problems, follow repairs and read notices:\n${url}`
  )
