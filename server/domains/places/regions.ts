import { localities, localitiesSpelled, stateBySpelling, type Locality } from './gazetteer'
import type { PlaceFilter } from './filters'
import { spellingOf } from './spelling'

/** A state, half of Goa, or a group of cities that people take as one. */
export interface Region {
  label: string
  filters: PlaceFilter[]
  /** Best known first. */
  towns: Locality[]
}

const GROUPS = [
  {
    names: ['Delhi NCR', 'NCR', 'New Delhi NCR', 'National Capital Region'],
    cities: ['Delhi', 'Gurugram', 'Noida', 'Greater Noida', 'Ghaziabad', 'Faridabad']
  },
  {
    names: ['Mumbai Metropolitan Region', 'MMR'],
    cities: ['Mumbai', 'Navi Mumbai', 'Thane', 'Kalyan', 'Dombivli', 'Panvel', 'Virar']
  },
  {
    names: ['Chandigarh Tricity', 'Tricity'],
    cities: ['Chandigarh', 'Mohali', 'Panchkula', 'Zirakpur', 'Kharar']
  }
]

const OTHER_NAMES = new Map([
  ['orissa', 'odisha'],
  ['himachal', 'himachalpradesh'],
  ['andhra', 'andhrapradesh'],
  ['bengal', 'westbengal'],
  ['kashmir', 'jammuandkashmir']
])

// The Zuari river parts Goa's two districts.
const ZUARI_LAT = 15.42

const townsOf = (state: string): Locality[] =>
  localities.filter((locality) => locality.kind === 'city' && locality.state === state)

/** Its parts are spelled as the database's `postal_region_of` spells them. */
const postalRegion = (label: string, towns: Locality[], parts = [label]): [string, Region] => [
  spellingOf(label),
  { label, towns, filters: parts.map((part) => ({ postalRegion: spellingOf(part) })) }
]

const goa = townsOf('Goa')

const regions = new Map<string, Region>([
  ...[...stateBySpelling]
    // Delhi and Chandigarh are searched as cities.
    .filter(([spelling]) => localitiesSpelled(spelling).length === 0)
    .map(([, state]) => postalRegion(state, townsOf(state))),
  postalRegion('Goa', goa, ['North Goa', 'South Goa']),
  postalRegion(
    'North Goa',
    goa.filter(({ lat }) => lat >= ZUARI_LAT)
  ),
  postalRegion(
    'South Goa',
    goa.filter(({ lat }) => lat < ZUARI_LAT)
  ),
  ...GROUPS.flatMap(({ names, cities }) => {
    const keys = cities.map(spellingOf)
    const region = {
      label: names[0] ?? '',
      filters: keys.map((nameKey) => ({ nameKey })),
      towns: keys.flatMap((key) => localitiesSpelled(key).slice(0, 1))
    }
    return names.map((name): [string, Region] => [spellingOf(name), region])
  })
])

export const regionSpelled = (spelling: string): Region | undefined =>
  regions.get(OTHER_NAMES.get(spelling) ?? spelling)
