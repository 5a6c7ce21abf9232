import { isNotNull, sql } from 'drizzle-orm'
import { alias } from 'drizzle-orm/pg-core'
import type { z } from 'zod'

import { booking as bookingSchema, type BookedProperty } from '@/contract/bookings'
import { BANK_ANSWERS_WITHIN, payment, type Payment } from '@/contract/bookings/payments'
import { isHeld, statusAt } from '@/contract/bookings/rules'
import type { Json } from '@/contract/endpoint'
import { after } from '@/contract/time'

import type { Context } from '../../context'
import { columnsNamed, dateOrNull, jsonListOf, jsonOf } from '../../db/json'
import { users } from '../../db/schema/accounts'
import { bookings, payments } from '../../db/schema/bookings'
import { properties } from '../../db/schema/properties'
import { publicUrls } from '../media'

export type BookingAnswer = z.input<typeof bookingSchema>

type PropertyColumns = Omit<BookedProperty, 'cover'> & { coverPhotoId: string | null }

export type StoredBooking = Json<Omit<BookingAnswer, 'property' | 'readAt' | 'paymentStatus'>> & {
  property: PropertyColumns
}

export const owners = alias(users, 'owners')
const { shape } = bookingSchema

export const storedBooking = jsonOf<StoredBooking>({
  ...columnsNamed(bookings, Object.keys(shape)),
  property: jsonOf({
    ...columnsNamed(properties, ['id', 'type', 'coverPhotoId']),
    title: bookings.propertyTitle,
    address: bookings.propertyAddress,
    area: bookings.propertyArea,
    city: bookings.propertyCity
  }),
  tenant: jsonOf(columnsNamed(users, Object.keys(shape.tenant.shape))),
  owner: jsonOf(columnsNamed(owners, Object.keys(shape.owner.shape))),
  payments: jsonListOf(
    {
      ...columnsNamed(payments, Object.keys(payment.shape)),
      awaitsBank: isNotNull(payments.awaitedPaymentId)
    },
    sql`from ${payments} where ${payments.bookingId} = ${bookings.id} order by ${payments.sequence}`
  )
})

export const presentProperty = (ctx: Context, property: PropertyColumns): BookedProperty => ({
  ...property,
  cover: property.coverPhotoId ? publicUrls(ctx, property.coverPhotoId) : null
})

function paymentStatusOf({ status, awaitsBank }: Payment, held: boolean): Payment['status'] {
  if (awaitsBank) return 'created'
  // An order cannot be withdrawn, so one left open when the hold ended simply reads as failed.
  return status === 'created' && !held ? 'failed' : status
}

const presentPayment = (stored: Payment, held: boolean): z.input<typeof payment> => ({
  ...stored,
  status: paymentStatusOf(stored, held),
  paidAt: dateOrNull(stored.paidAt),
  refundedAt: dateOrNull(stored.refundedAt)
})

export function presentBooking(ctx: Context, stored: StoredBooking): BookingAnswer {
  const now = ctx.clock.now()
  const status = statusAt(stored, now)
  const held = isHeld(stored, now)
  const isRecent = now < after(stored.createdAt, BANK_ANSWERS_WITHIN)
  const attempts = stored.payments.map((each) =>
    presentPayment({ ...each, awaitsBank: each.awaitsBank && isRecent }, held)
  )
  const { owner } = stored
  return {
    ...stored,
    status,
    holdExpiresAt: held ? dateOrNull(stored.holdExpiresAt) : null,
    releasedAt: dateOrNull(stored.releasedAt),
    createdAt: new Date(stored.createdAt),
    readAt: now,
    property: presentProperty(ctx, stored.property),
    owner: status === 'confirmed' || status === 'active' ? owner : { ...owner, phone: null },
    paymentStatus: (attempts.find(({ isIncome }) => isIncome) ?? attempts.at(-1))?.status ?? null,
    payments: attempts
  }
}
