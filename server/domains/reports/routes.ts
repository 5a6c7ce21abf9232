import type { Domain } from '../../http/route'

export const reports: Domain = { routes: [] }
