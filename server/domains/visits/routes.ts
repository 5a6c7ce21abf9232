import type { Domain } from '../../http/route'

export const visits: Domain = { routes: [] }
