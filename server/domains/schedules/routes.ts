import * as calls from '@/contract/schedules'

import { on } from '../../hooks'
import { route, transactionRoute, type Domain } from '../../http/route'
import { accountErased } from '../people'
import { listingArchived } from '../properties'
import { staffLeft } from '../staff'
import { pageOfSchedules, pageOfTurns, readSchedule } from './queries'
import {
  changeSchedule,
  dropAssignee,
  endSchedule,
  endSchedulesAt,
  eraseSchedules,
  planWork,
  skipTurn
} from './service'
import { takeTurn } from './turns'

export const plannedWork: Domain = {
  routes: [
    route(calls.listSchedules, (ctx, { actor, query }) => pageOfSchedules(ctx, actor, query)),
    route(calls.getSchedule, (ctx, { actor, params }) => readSchedule(ctx, actor, params.id)),
    route(calls.listScheduleTurns, (ctx, { actor, params, query }) =>
      pageOfTurns(ctx, actor, params.id, query)
    ),
    transactionRoute(calls.createSchedule, async (tx, { actor, body }) =>
      readSchedule(tx, actor, await planWork(tx, actor, body))
    ),
    transactionRoute(calls.changeSchedule, async (tx, { actor, params, body }) => {
      await changeSchedule(tx, actor, params.id, body)
      return readSchedule(tx, actor, params.id)
    }),
    transactionRoute(calls.skipScheduleTurn, async (tx, { actor, params, body }) => {
      await skipTurn(tx, actor, params.id, body.day)
      return readSchedule(tx, actor, params.id)
    }),
    transactionRoute(calls.endSchedule, async (tx, { actor, params }) => {
      await endSchedule(tx, actor, params.id)
      return readSchedule(tx, actor, params.id)
    })
  ],
  jobs: [takeTurn],
  hooks: [
    on(staffLeft, dropAssignee),
    on(listingArchived, endSchedulesAt),
    on(accountErased, eraseSchedules)
  ]
}
