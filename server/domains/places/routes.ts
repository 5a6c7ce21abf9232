import type { Domain } from '../../http/route'

export const places: Domain = { routes: [] }
