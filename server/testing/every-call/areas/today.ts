import { own, team } from '../shorthand'

export const makers = {}

export const calls = { 'GET /today': own(team) }
