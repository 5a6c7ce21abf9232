import type { ReactElement } from 'react'

import { IconTile } from '@/components/common/Icon'
import { Photo } from '@/components/common/Photo'
import type { TicketSummary } from '@/contract/tickets/records'

import { CATEGORY_ICONS, CATEGORY_TONES } from './looks'

interface Props {
  ticket: TicketSummary
  size: number
}

/** The fault's first photo, or else its category's icon. */
export const TicketThumbnail = ({ ticket: { cover, category }, size }: Props): ReactElement =>
  cover ? (
    <Photo
      photo={{ ...cover, url: cover.thumbUrl }}
      label=""
      className="rounded-xl"
      style={{ width: size, height: size }}
    />
  ) : (
    <IconTile name={CATEGORY_ICONS[category]} tone={CATEGORY_TONES[category]} size={size} />
  )
