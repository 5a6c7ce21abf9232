import type { Domain } from '../../http/route'

export const staff: Domain = { routes: [] }
