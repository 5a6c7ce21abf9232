import type { Domain } from '../../http/route'

export const properties: Domain = { routes: [] }
