import sharp from 'sharp'
import { beforeAll, describe, expect, it } from 'vitest'

import { distanceKm } from '@/contract/geo'
import { projectToTiles } from '@/contract/map'

import { useServer } from '../../testing/use-server'

const server = useServer()
let tenant
beforeAll(async () => void (tenant = await server.person('tenant')))

const suggest = async (q) => (await tenant.get(`/places?${new URLSearchParams({ q })}`)).items
const geocode = async (parts) =>
  (await tenant.get(`/places/geocode?${new URLSearchParams(parts)}`)).match

describe('suggestions', () => {
  it('gives a place its name, city and position', async () => {
    expect(await tenant.get('/places?q=koramangala')).toEqual({
      nextCursor: null,
      items: [
        {
          kind: 'area',
          name: 'Koramangala',
          city: 'Bengaluru',
          state: 'Karnataka',
          postalCode: '560034',
          label: 'Koramangala, Bengaluru',
          lat: 12.935,
          lng: 77.624
        }
      ]
    })
  })

  it.each([
    ['Bangalore', 'Bengaluru'],
    ['GURGAON', 'Gurugram'],
    ['bombay', 'Mumbai'],
    ['Calcutta', 'Kolkata'],
    ['मुंबई', 'Mumbai'],
    ['b', 'Bengaluru'],
    ['  kora mangala ', 'Koramangala, Bengaluru'],
    ['Indira Nagar', 'Indiranagar, Bengaluru'],
    ['whitefeild', 'Whitefield, Bengaluru'],
    ['hydrabad', 'Hyderabad'],
    ['banglore koramangla', 'Koramangala, Bengaluru'],
    ['H.S.R. layout, Bangalore, Karnataka, India', 'HSR Layout, Bengaluru'],
    ['sec-62 noida', 'Sector 62, Noida'],
    ['Andheri (W)', 'Andheri West, Mumbai'],
    ['salt lake sector 5', 'Salt Lake, Kolkata'],
    ['560 034', '560034'],
    ['goa', 'Panaji'],
    ['manipal', 'Manipal'],
    ['kora', 'Koramangala, Bengaluru'],
    ['North Goa', 'Panaji'],
    ['South Goa', 'Margao'],
    ['Delhi NCR', 'Delhi'],
    ['2 bhk near Marathalli bridge', 'Marathahalli, Bengaluru'],
    ['pg in gachi', 'Gachibowli, Hyderabad'],
    ['ಕೋರಮಂಗಲ', 'Koramangala, Bengaluru'],
    ['५६० ०', '560001']
  ])('reads "%s" as %s', async (typed, label) => {
    expect((await suggest(typed))[0].label).toBe(label)
  })

  it('offers the largest cities for no text', async () => {
    const names = (await suggest('')).map(({ name }) => name)
    expect(names).toHaveLength(8)
    expect(names.slice(0, 3)).toEqual(['Mumbai', 'Delhi', 'Bengaluru'])
  })

  it.each(['%', 'zzqqxx', '999999', 'Sector 63 Noida', 'Civil Lines Nagpur', 'Mysore Road'])(
    'offers nothing for "%s"',
    async (typed) => {
      expect(await suggest(typed)).toEqual([])
    }
  )

  it('refuses overlong text, and strangers', async () => {
    const { status, body } = await tenant.try.get(`/places?q=${'a'.repeat(201)}`)
    expect([status, Object.keys(body.error.fields)]).toEqual([400, ['q']])
    expect((await fetch(`${server.url}/places?q=pune`)).status).toBe(401)
  })
})

describe('geocoding', () => {
  it.each([
    [{ area: 'baner', city: 'Poona' }, 'area', 'Baner, Pune'],
    [
      { address: '12, 5th Cross, Koramangala 4th Block, Bangalore 560034' },
      'area',
      'Koramangala, Bengaluru'
    ],
    [
      { address: 'Near Hebbal flyover, Whitefield', city: 'Bengaluru' },
      'area',
      'Whitefield, Bengaluru'
    ],
    [{ area: 'Andheri', city: 'Mumbai' }, 'area', 'Andheri, Mumbai'],
    [{ area: 'Kharghar', city: 'Mumbai' }, 'area', 'Kharghar, Navi Mumbai'],
    [{ area: 'Malviya Nagar', city: 'Jaipur' }, 'area', 'Malviya Nagar, Jaipur'],
    [{ area: 'Marathahali', city: 'Bengaluru' }, 'area', 'Marathahalli, Bengaluru'],
    [{ city: 'Pune', postalCode: '४११\u200d०४५' }, 'postal-code', 'Baner, Pune'],
    [{ city: 'Bengaluru', postalCode: '560 102' }, 'postal-code', 'HSR Layout, Bengaluru'],
    [{ address: '4 Lane 7 Navi Mumbai' }, 'city', 'Navi Mumbai, Maharashtra'],
    [{ city: 'Aurangabad', postalCode: '824101' }, 'city', 'Aurangabad, Bihar']
  ])('finds %j', async (parts, precision, label) => {
    expect(await geocode(parts)).toMatchObject({ precision, label, warning: null })
  })

  it.each([
    { area: 'Ashok Nagar', city: 'Ranchi' },
    { address: '12, MG Road', city: 'Mumbai' },
    { area: 'Sector 15', city: 'Gurgaon' },
    { address: '9 Whitefield Main Road', city: 'Bengaluru' },
    { area: 'RS Nagar', city: 'Bengaluru' },
    { area: 'Rayapuram', city: 'Chennai' }
  ])('claims only the city for %j', async (parts) => {
    expect(await geocode(parts)).toMatchObject({ precision: 'city' })
  })

  it.each([
    {},
    { city: 'Nowhere' },
    { address: '12, MG Road' },
    { area: 'Ashok Nagar', city: 'Qwertypur' }
  ])('has no answer for %j', async (parts) => expect(await geocode(parts)).toBeNull())

  it('says when the PIN code contradicts the area or the city', async () => {
    expect(
      await geocode({ area: 'Koramangala', city: 'Bengaluru', postalCode: '560064' })
    ).toMatchObject({
      precision: 'city',
      warning: 'PIN code 560064 is Yelahanka, not Koramangala. Check it.'
    })
    expect(await geocode({ city: 'Pune', postalCode: '560034' })).toMatchObject({
      label: 'Pune, Maharashtra',
      warning: 'PIN code 560034 is near Bengaluru. Check it.'
    })
  })

  it("claims only the district for a village's PIN code", async () => {
    expect(await geocode({ postalCode: '571214' })).toMatchObject({ precision: 'district' })
  })
})

describe('the nearest place', () => {
  it('names the neighbourhood around a point', async () => {
    const point = { lat: 18.562, lng: 73.784 }
    const { place } = await tenant.get('/places/nearest?lat=18.562&lng=73.784')
    expect(place.label).toBe('Baner, Pune')
    expect(place.distanceKm).toBeCloseTo(distanceKm(point, place), 1)
  })

  it('names nothing abroad, and refuses what is no position', async () => {
    expect(await tenant.get('/places/nearest?lat=51.5&lng=0')).toEqual({ place: null })
    for (const query of ['lat=91&lng=0', 'lat=north&lng=0', 'lat=12']) {
      expect((await tenant.try.get(`/places/nearest?${query}`)).status).toBe(400)
    }
  })
})

describe('the map', () => {
  const fetchTile = (path) => fetch(`${server.url}/map/tiles/${path}.png`)

  it('serves a bundled tile to anyone, to be kept', async () => {
    const { x, y } = projectToTiles({ lat: 12.935, lng: 77.624 }, 12)
    const response = await fetchTile(`towns/12/${Math.floor(x)}/${Math.floor(y)}`)
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': 'image/png',
      'cache-control': 'public, max-age=604800',
      'cross-origin-resource-policy': 'cross-origin'
    })
    expect(await sharp(await response.arrayBuffer()).metadata()).toMatchObject({
      width: 512,
      height: 512
    })
  })

  it('serves a clear tile where a layer has nothing', async () => {
    const image = await (await fetchTile('names/15/0/0')).arrayBuffer()
    expect([...(await sharp(image).raw().toBuffer())]).toEqual([0, 0, 0, 0])
  })

  it.each(['roads/4/11/7', 'country/4/-1/7', 'country/four/11/7'])(
    'has no tile %s',
    async (path) => {
      expect((await fetchTile(path)).status).toBe(404)
    }
  )

  it('has no street tiles unless the operator sets them', async () => {
    expect(await tenant.get('/map')).toEqual({ streetTiles: null })
  })
})

describe("with an operator's street tiles", () => {
  const [url, credit] = ['https://tiles.example/{z}/{x}/{y}.png', '© Example']
  const operated = useServer({
    change: ({ config }) => ({ config: { ...config, mapTileUrl: url, mapTileCredit: credit } })
  })

  it('tells the app where they are', async () => {
    const owner = await operated.person('owner')
    expect(await owner.get('/map')).toEqual({ streetTiles: { url, credit } })
  })
})
