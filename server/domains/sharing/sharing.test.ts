import { expect, test } from 'vitest'

import { packagePath } from '../../paths'
import { tokenIn } from '../../testing/joining'
import { useServer } from '../../testing/use-server'
import { addCover, teamScene, visitScene } from '../../testing/visits'

// These tests run before any build, so the page that the build starts from stands in for it.
const server = useServer({
  change: ({ config }) => ({ config: { ...config, webAppFolder: packagePath('public') } })
})

const share = (person, { id }) => person.post(`/properties/${id}/link`)
const shown = (url) => server.anonymous.try.get(`/home/${tokenIn(url)}`)
const pageAt = (url) => server.anonymous.try.get(`/l?t=${tokenIn(url)}`)
const tagIn = (page, name) => new RegExp(`property="og:${name}" content="(.*)"`).exec(page)?.[1]

async function expectNothingAt(url) {
  expect((await shown(url)).status).toBe(404)
  const opened = await server.anonymous.try.post('/links/open', { token: tokenIn(url) })
  expect(opened.status).toBe(404)
  expect((await pageAt(url)).body).not.toMatch(/og:|Sunny/)
}

test('the team shares one link and a sign, and anyone else has a link of their own', async () => {
  const { owner, manager, tenant, listing } = await teamScene(server)
  const [teams, tenants] = [await share(owner, listing), await share(tenant, listing)]
  expect(await share(manager, listing)).toEqual(teams)
  expect(await share(tenant, listing)).toEqual({ url: tenants.url })
  expect(tenants.url).not.toBe(teams.url)
  expect((await shown(teams.url)).body.source).toBe('link')
  expect((await shown(teams.signUrl)).body.source).toBe('sign')

  await tenant.delete(`/properties/${listing.id}/link`)
  await expectNothingAt(tenants.url)
  expect((await shown(teams.url)).status).toBe(200)

  const again = await share(tenant, listing)
  await manager.delete(`/properties/${listing.id}/link`)
  await expectNothingAt(teams.url)
  await expectNothingAt(teams.signUrl)
  expect((await shown(again.url)).status).toBe(200)
})

test('the preview has the photo, title, rent and area, and the page starts the app', async () => {
  const { owner, listing } = await visitScene(server)
  await addCover(owner, listing)
  const { body: page, headers } = await pageAt((await share(owner, listing)).url)
  expect(tagIn(page, 'title')).toBe(listing.title)
  expect(tagIn(page, 'description')).toBe('₹15,000/month · Flat in Koramangala, Bengaluru')
  expect((await fetch(tagIn(page, 'image'))).headers.get('content-type')).toBe('image/jpeg')
  expect(page).toContain('<div id="root">')
  expect(headers.get('content-security-policy')).toContain("default-src 'self'")
})

test('a title and an area stay text in the page', async () => {
  const words = `"Best" $& 'PG' </title></script><script>x</script>`
  const { owner, listing } = await visitScene(server, { title: words, area: words })
  const { body: page } = await pageAt((await share(owner, listing)).url)
  const escaped =
    '&quot;Best&quot; $&amp; &#39;PG&#39; &lt;/title&gt;&lt;/script&gt;&lt;script&gt;x&lt;/script&gt;'
  expect(page).toContain(`<title>${escaped}</title>`)
  expect(tagIn(page, 'title')).toBe(escaped)
  expect(tagIn(page, 'description')).toContain(escaped)
  expect(page).not.toContain('<script>x')
})

test('a stranger gets the listing and its free times, and no address, pin or contact', async () => {
  const { owner, tenant, listing, at, book } = await visitScene(server, {
    title: 'PG, call 98450 12345',
    description: 'At 12, 5th cross, 6th block. Write to ravi@example.com.',
    amenities: ['Ring 9845012345']
  })
  await book(at('10:00'))
  const { url } = await share(owner, listing)
  const holder = await server.byLink(url)
  const path = `/properties/${listing.id}`
  const { listing: seen, slots } = (await shown(url)).body

  expect(await holder.get(path)).toEqual(seen)
  expect(await holder.get(`${path}/slot-days`)).toEqual(slots)
  expect(slots.days[1].times.slice(0, 3)).toEqual(['09:00', '09:30', '10:30'])
  expect((await holder.get(`${path}/slots?date=${slots.days[1].date}`)).items).toHaveLength(21)
  expect(seen).toMatchObject({ area: 'Koramangala', address: '', lat: 12.935, lng: 77.625 })

  const all = JSON.stringify([seen, slots, (await pageAt(url)).body]).toLowerCase()
  for (const secret of ['5th cross', '12.9352', '77.6245', '98450', 'ravi@', owner.phone]) {
    expect(all).not.toContain(secret)
  }
  expect(await tenant.get(path)).toMatchObject({ title: listing.title, address: listing.address })
})

test('a stranger gets the times for a video call only where one is offered', async () => {
  const { owner, listing } = await visitScene(server)
  const { url } = await share(owner, listing)
  expect((await shown(url)).body).not.toHaveProperty('videoDays')
  await owner.patch(`/properties/${listing.id}/visit-settings`, { offersVideoCall: true })
  expect((await shown(url)).body.videoDays[1].times).toHaveLength(22)
})

test.each([
  ['Call +91 98450-12345 or 080 2345 6789', 'Call ••• or •••'],
  ['9845012345/9845012346', '•••/•••'],
  ['फ़ोन ९८४५०१२३४५', 'फ़ोन •••'],
  ['call98450 12345 or ९८४५० १२३४५', 'call••• or •••'],
  ['98450-12345,9845 012 346', '•••,•••'],
  ['Map: https://maps.app.goo.gl/AbC123 or maps.app.goo.gl/AbC123', 'Map: ••• or •••'],
  ['Pin 12.9352, 77.6245', 'Pin •••'],
  ['At #12 5th Cross - 6th Block, near the park', 'At #•••, near the park'],
  ['Free from 01-02-2027 10 am, at 65000-70000', null],
  ['Rent 8,500 to 12,000, deposit 100000, PIN 560095, from 01-02-2027', null],
  ['Rooms at 12000-15000, or 18000 25000 with food', null]
])(
  'a stranger reads “%s” with only its contacts and address hidden',
  async (description, expected) => {
    const { owner, listing } = await visitScene(server, { description })
    const { body } = await shown((await share(owner, listing)).url)
    expect(body.listing.description).toBe(expected ?? description)
  }
)

test('a draft’s link shows nothing until it is listed again, and a deleted one’s never', async () => {
  const { owner, listing } = await visitScene(server)
  await addCover(owner, listing)
  const path = `/properties/${listing.id}`
  const { url } = await share(owner, listing)
  const holder = await server.byLink(url)

  await owner.patch(path, { status: 'draft' })
  await expectNothingAt(url)
  expect((await holder.try.get(path)).status).toBe(404)
  expect((await holder.try.get(`${path}/slot-days`)).status).toBe(404)

  await owner.patch(path, { status: 'unavailable' })
  expect((await shown(url)).body.slots.takesVisits).toBe(false)
  expect(tagIn((await pageAt(url)).body, 'description')).toMatch(/^Unavailable for now/)

  await owner.delete(path)
  await expectNothingAt(url)
})

test('a listing’s own address shows what its link does, and a draft’s or deleted one’s nothing', async () => {
  const { owner, listing } = await visitScene(server)
  await addCover(owner, listing)
  const path = `/properties/${listing.id}`
  const { url } = await share(owner, listing)
  const byId = () => server.anonymous.try.get(`/home/${listing.id}`)
  const pages = () =>
    Promise.all(
      [path, `${path}/listing`].map(
        async (each) => (await server.anonymous.try.get(`/app${each}`)).body
      )
    )

  expect((await byId()).body).toEqual((await shown(url)).body)
  expect(await pages()).toEqual(Array(2).fill((await pageAt(url)).body))
  expect((await server.anonymous.try.get(path)).status).toBe(401)
  expect((await server.anonymous.try.get('/app/properties/new')).body).toContain('<div id="root">')

  for (const takeDown of [() => owner.patch(path, { status: 'draft' }), () => owner.delete(path)]) {
    await owner.patch(path, { status: 'available' })
    await takeDown()
    expect((await byId()).status).toBe(404)
    expect((await pages()).join()).not.toMatch(/og:|Sunny/)
  }
})

test('a tenant can end their link while the listing is a draft', async () => {
  const { owner, tenant, listing } = await visitScene(server)
  await addCover(owner, listing)
  const path = `/properties/${listing.id}`
  const { url } = await share(tenant, listing)
  await owner.patch(path, { status: 'draft' })
  await tenant.delete(`${path}/link`)
  expect((await tenant.try.delete(`${path}/link`)).status).toBe(404)
  await owner.patch(path, { status: 'available' })
  await expectNothingAt(url)
})

test('a link goes with the account of whoever made it', async () => {
  const { owner, tenant, listing } = await visitScene(server)
  const [teams, tenants] = [await share(owner, listing), await share(tenant, listing)]
  await tenant.delete('/me')
  await expectNothingAt(tenants.url)
  expect((await shown(teams.url)).status).toBe(200)
  await owner.delete('/me')
  await expectNothingAt(teams.url)
})
