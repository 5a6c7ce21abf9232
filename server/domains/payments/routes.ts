import fastifyFormbody from '@fastify/formbody'

import { abandonPayment } from '@/contract/bookings'
import { getIncome, listIncomeEntries } from '@/contract/bookings/income'
import {
  openCheckout,
  payForBooking,
  receiveWebhook,
  returnFromCheckout
} from '@/contract/bookings/payments'

import { OK, route, type Domain } from '../../http/route'
import { readBooking } from '../bookings/queries'
import { finishCheckout, paymentPath, showCheckout, signedOrder } from './checkout'
import { announceSettledRefund } from './failed-refunds'
import { incomeOf, pageOfIncomeEntries } from './income'
import { abandon, startPayment } from './orders'
import { sendPage } from './pages'
import { reconcileOrder } from './reconcile'
import { sendRefund } from './refunds'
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
      const { id, providerOrderId } = await startPayment(ctx, actor.id, params.id)
      return { providerOrderId, checkoutUrl: ctx.origin + paymentPath(ctx, id, 'checkout') }
    }),

    route(abandonPayment, async (ctx, { actor, params }) => {
      await abandon(ctx, actor.id, params.id)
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

  jobs: [reconcileOrder, sendRefund, announceSettledRefund]
}
