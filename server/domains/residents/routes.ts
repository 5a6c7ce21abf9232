import type { Domain } from '../../http/route'

export const residents: Domain = { routes: [] }
