import type { Domain } from '../../http/route'

export const bookings: Domain = { routes: [] }
