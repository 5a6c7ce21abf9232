import fastifyFormbody from '@fastify/formbody'

import { abandonPayment, releaseBookingHold } from '@/contract/bookings'
import { getIncome, listIncomeEntries } from '@/contract/bookings/income'
import {
  openCheckout,
  payForBooking,
  receiveWebhook,
  returnFromCheckout
} from '@/contract/bookings/payments'

import { on } from '../../hooks'
import { OK, route, type Domain } from '../../http/route'
import { beforeHold, paidBookingCancelled, readBooking } from '../bookings'
import { accountErased } from '../people'
import { requireNothingWithBank } from './awaited'
import { finishCheckout, paymentPath, showCheckout, signedOrder } from './checkout'
import { eraseRefundReferences } from './erase'
import { announceSettledRefund } from './failed-refunds'
import { incomeOf, pageOfIncomeEntries } from './income'
import { abandon, startPayment } from './orders'
import { sendPage } from './pages'
import { reconcileOrder } from './reconcile'
import { refundBooking, sendRefund } from './refunds'
import { releaseUnlessPaid } from './release'
import { handleWebhook } from './webhook'

export const payments: Domain = {
  async setUp(scope) {
    await scope.register(fastifyFormbody)
    // A webhook's signature covers its exact bytes, and no other route here reads JSON.
    scope.removeContentTypeParser('application/json')
    scope.addContentTypeParser('application/json', { parseAs: 'buffer' }, (_request, bytes, done) =>
      done(null, bytes)
    )
  },

  routes: [
    route(payForBooking, async (ctx, { actor, params }) => {
      const { id, providerOrderId } = await startPayment(ctx, actor, params.id)
      return { providerOrderId, checkoutUrl: ctx.origin + paymentPath(ctx, id, 'checkout') }
    }),

    route(abandonPayment, async (ctx, { actor, params }) => {
      await abandon(ctx, actor, params.id)
      return readBooking(ctx, actor, params.id)
    }),

    route(releaseBookingHold, async (ctx, { actor, params }) => {
      await releaseUnlessPaid(ctx, actor, params.id)
      return readBooking(ctx, actor, params.id)
    }),

    route(openCheckout, async (ctx, { params, query, reply }) => {
      const order = await signedOrder(ctx, params.id, query.signature)
      return sendPage(reply, await showCheckout(ctx, order))
    }),

    route(returnFromCheckout, async (ctx, { params, query, body, reply }) => {
      const order = await signedOrder(ctx, params.id, query.signature)
      return sendPage(reply, await finishCheckout(ctx, order, body))
    }),

    route(receiveWebhook, async (ctx, { request }) => {
      await handleWebhook(ctx, request.body, request.headers['x-razorpay-signature'])
      return OK
    }),

    route(getIncome, async (ctx, { actor }) => ({
      items: await incomeOf(ctx, actor.id),
      nextCursor: null
    })),

    route(listIncomeEntries, (ctx, { actor, params, query }) =>
      pageOfIncomeEntries(ctx, actor.id, params.month, query)
    )
  ],

  jobs: [reconcileOrder, sendRefund, announceSettledRefund],

  hooks: [
    on(accountErased, eraseRefundReferences),
    on(beforeHold, requireNothingWithBank),
    on(paidBookingCancelled, (tx, { id }) => refundBooking(tx, id))
  ]
}
