import type { Domain } from '../../http/route'

export const payments: Domain = { routes: [] }
