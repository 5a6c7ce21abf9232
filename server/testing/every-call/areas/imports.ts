import { naming, team } from '../shorthand'

export const makers = {}

export const calls = { 'POST /residents/import': naming(team, { propertyId: '$listing' }) }
