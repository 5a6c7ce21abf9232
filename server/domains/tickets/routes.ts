import type { Domain } from '../../http/route'

export const tickets: Domain = { routes: [] }
