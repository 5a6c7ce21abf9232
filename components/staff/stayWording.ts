import type { SentInvitation } from '@/contract/invitations'
import { placeLabel } from '@/contract/tickets/wording'
import { formatDay } from '@/contract/time'

type Stay = NonNullable<SentInvitation['stay']>

export const placeOfStay = ({ propertyTitle, room }: Stay): string =>
  placeLabel(propertyTitle, room)

export const datesOfStay = ({ startDate, endDate }: Stay): string =>
  `${formatDay(startDate)} to ${formatDay(endDate)}`
