import escape from 'lodash/escape'
import { renderSVG } from 'uqr'

import { colors } from '@/constants/theme'
import { PRODUCT_NAME } from '@/contract/product'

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

interface Poster {
  /** The document's name. */
  name: string
  above: string
  title: string
  lead: string
  /** What follows the scan. */
  steps: string[]
  url: string
}

/** One printable page around a link's QR code. */
export const posterPage = ({
  name,
  above,
  title,
  lead,
  steps,
  url
}: Poster): string => `<!doctype html>
<html lang="en"><head><meta charset="utf-8"><title>${escape(name)}</title>
<style>${STYLE}</style></head><body>
<p>${escape(above)}</p>
<h1>${escape(title)}</h1>
<p class="lead">${escape(lead)}</p>
${renderSVG(url, QR_OPTIONS)}
<div><ol>
<li>Scan this with your phone’s camera.</li>
${steps.map((step) => `<li>${escape(step)}</li>`).join('\n')}
</ol></div>
<p class="link">${escape(url)}</p>
<p class="name">${escape(PRODUCT_NAME)}</p>
</body></html>`
