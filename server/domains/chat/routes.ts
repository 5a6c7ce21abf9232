import type { Domain } from '../../http/route'

export const chat: Domain = { routes: [] }
