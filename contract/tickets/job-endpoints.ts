import { z } from 'zod'

import { endpoint } from '../endpoint'
import { idParams, optionalText } from '../fields'
import { onTicket, workersCall } from './endpoints'
import { MAX_TICKET_TEXT } from './rules'

export const makeJobLink = endpoint({
  method: 'POST',
  path: '/tickets/:id/link',
  summary: 'Get your link that opens this job for its tradesperson, the same one until it ends',
  access: ['manageTickets'],
  repeatable: true,
  params: idParams,
  response: z.object({ url: z.string() })
})

export const withdrawJobLink = endpoint({
  ...onTicket,
  method: 'DELETE',
  path: '/tickets/:id/link',
  summary: 'End all of a job’s links at once. The job stays with its tradesperson',
  access: ['manageTickets']
})

export const shareResidentNumber = endpoint({
  ...onTicket,
  method: 'PUT',
  path: '/tickets/:id/number-sharing',
  summary: 'Let this job’s link show the resident’s number while the job is open, or stop it',
  access: ['manageTickets'],
  body: z.object({ sharesResidentNumber: z.boolean('Give true or false') })
})

export const acceptJob = endpoint({
  ...workersCall,
  path: '/tickets/:id/accept',
  summary: 'Accept a job as its tradesperson, or record that they did'
})

export const turnDownJob = endpoint({
  ...workersCall,
  path: '/tickets/:id/turn-down',
  summary: 'Turn a job down as its tradesperson, or record that they did. The note is for the team',
  body: z.object({ note: optionalText(MAX_TICKET_TEXT) })
})

export const sayOnMyWay = endpoint({
  ...workersCall,
  path: '/tickets/:id/on-my-way',
  summary: 'Tell the resident that the worker is on the way'
})
