import type { Domain } from '../../http/route'

export const erasure: Domain = { routes: [] }
