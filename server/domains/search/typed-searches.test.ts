import { readFileSync } from 'node:fs'

import { parse } from 'csv-parse/sync'
import { beforeAll, expect, test } from 'vitest'

import { addListings, idsOf } from '../../testing/listings'
import { useServer } from '../../testing/use-server'
import { geocode } from '../places'

const read = (name) =>
  parse(readFileSync(`server/domains/search/typed-searches/${name}.csv`), {
    columns: true,
    relax_column_count: true,
    comment: '#'
  })
const homes = read('homes')
const areasOf = (listings) => listings.map(({ area }) => area).sort()

const server = useServer()
let tenant

beforeAll(async () => {
  tenant = await server.person('tenant')
  const pinned = homes.map((home) => {
    const { lat, lng } = geocode(home)
    return { ...home, lat, lng }
  })
  await addListings(server, await server.person('owner'), pinned)
})

const search = (query) => tenant.get(`/properties?${new URLSearchParams(query)}`)

test.each([
  ['Koramangala', null, false],
  ['PG in Koramangala', 'Koramangala, Bengaluru', false],
  ['1 rk andheri', 'Andheri, Mumbai', false],
  ['villa in goa', 'Goa', false],
  ['Sector 63 Noida', 'Noida', false],
  ['2 bhk flat', 'India', false],
  ['pg under 100000', 'India', false],
  ['Dwarka Gujarat', null, false],
  ['Aurangabad Bihar', 'Aurangabad', false],
  ['omr chennai', 'OMR, Chennai', true],
  ['Manyata tech park', 'Manyata Tech', true],
  ['flat in Hebbal', 'Hebbal, Bengaluru', false]
])('%s says that it searched %s', async (q, correctedTo, byAddress) => {
  expect(await search({ q })).toMatchObject({ correctedTo, byAddress })
})

test('a filter empties a search without moving it, and the map searches the same place', async () => {
  const q = 'MG Road Pune'
  expect(await search({ q, type: 'pg' })).toMatchObject({ items: [], correctedTo: 'MG Road, Pune' })
  const pins = await tenant.get(
    `/properties/map?${new URLSearchParams({ q, bounds: '7,68,35,97' })}`
  )
  expect(idsOf(pins.items)).toEqual(idsOf((await search({ q })).items))
  expect(pins.items).toHaveLength(1)
})

async function expectHomes({ text, expected }) {
  const places = expected.split('|')
  const { items } = await search({ q: text, limit: 50 })
  expect(areasOf(items)).toEqual(
    areasOf(homes.filter(({ area, city }) => places.includes(area) || places.includes(city)))
  )
}

const queries = read('queries')
test.each(queries.filter(({ missed }) => !missed))('$set: $text finds $expected', expectHomes)
test.fails.each(queries.filter(({ missed }) => missed))('missed: $text', expectHomes)
