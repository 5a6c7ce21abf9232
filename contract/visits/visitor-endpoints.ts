import { z } from 'zod'

import { endpoint } from '../endpoint'
import { done, idParams } from '../fields'
import { visitMove } from './inputs'
import { visit } from './records'
import { visitor } from './visitors'

const onVisit = { method: 'POST', params: idParams, response: visit } as const

export const makeVisitLink = endpoint({
  method: 'POST',
  path: '/visits/:id/link',
  summary: 'Get the link with which a visitor whom the team added opens their visit',
  access: ['manageVisits'],
  repeatable: true,
  params: idParams,
  response: z.object({ url: z.string() })
})

export const endVisitLink = endpoint({
  ...makeVisitLink,
  method: 'DELETE',
  summary: 'End a visit’s link. Asking for the link again makes a new one',
  response: done
})

export const moveVisit = endpoint({
  ...onVisit,
  path: '/visits/:id/move',
  summary: 'Move a visit that the team added, at once. Its link goes to the new visit',
  access: ['manageVisits'],
  creates: true,
  body: visitMove
})

export const correctVisitor = endpoint({
  ...onVisit,
  method: 'PUT',
  path: '/visits/:id/visitor',
  summary: 'Correct the name or phone of a visitor whom the team added. A new phone ends the link',
  access: ['manageVisits'],
  body: visitor
})

export const answerStillComing = endpoint({
  ...onVisit,
  path: '/visits/:id/still-coming',
  summary: 'Say whether you are still coming. No gives up the time, and leaves a move waiting',
  access: ['tenant'],
  links: ['visit'],
  body: z.object({ coming: z.boolean('Say whether you are coming') })
})

export const markCame = endpoint({
  ...onVisit,
  path: '/visits/:id/came',
  summary: 'Record that the visitor came, which takes back a no-show',
  access: ['manageVisits']
})

export const unmarkCame = endpoint({
  ...markCame,
  method: 'DELETE',
  summary: 'Take back the record that the visitor came'
})
