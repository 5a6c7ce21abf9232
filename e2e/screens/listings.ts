import { expect } from '@playwright/test'

const button = (page, name) => page.getByRole('button', { name, exact: true })
const searchBox = (page) => page.getByRole('searchbox')

async function searchFor(page, place) {
  await searchBox(page).fill(place)
  await searchBox(page).press('Enter')
}

const scrollTo = (text) => (page) =>
  page.getByText(text, { exact: true }).evaluate((node) => node.scrollIntoView({ block: 'start' }))

const firstOf =
  (list, rest = '') =>
  async (person) =>
    `/properties/${(await person.get(list)).items[0].id}${rest}`

const aFlat = firstOf('/properties?q=Indiranagar&type=flat')
const ownPg =
  (rest = '') =>
  async (owner) => {
    const { items } = await owner.get('/me/properties')
    return `/properties/${items.find(({ title }) => title.startsWith('Gulmohar Co-living')).id}${rest}`
  }
const editOwn = firstOf('/me/properties', '/edit')

export default [
  { name: 'explore', as: 'tenant', path: '/explore', shows: 'Verified', docs: true },
  {
    name: 'explore-suggestions',
    as: 'tenant',
    path: '/explore',
    steps: (page) => searchBox(page).fill('kor'),
    shows: 'Showing homes in'
  },
  {
    name: 'explore-no-match',
    as: 'tenant',
    path: '/explore',
    steps: (page) => searchFor(page, 'Shillong'),
    shows: 'No properties match'
  },
  {
    name: 'explore-map-no-match',
    as: 'tenant',
    path: '/explore',
    async steps(page) {
      await searchFor(page, 'PG in Mysore')
      await button(page, 'Map').click()
    },
    shows: 'Nothing is listed in “Mysuru”'
  },
  {
    name: 'explore-mansions',
    as: 'tenant',
    path: '/explore',
    steps: (page) => searchFor(page, 'villa near Jubilee Hills check post'),
    shows: '/night'
  },
  {
    name: 'explore-map',
    as: 'tenant',
    path: '/explore',
    async steps(page) {
      await searchFor(page, 'Bengaluru')
      await page.getByText('Homes in Bengaluru').waitFor()
      await button(page, 'Map').click()
      await button(page, /^₹48[kL]$/).click()
    },
    shows: '3 BHK with a lake view',
    docs: true
  },
  {
    name: 'explore-filters',
    as: 'tenant',
    path: '/explore',
    async steps(page) {
      await button(page, 'Filters').click()
      await page.getByRole('textbox', { name: 'Maximum' }).fill('40,000')
      await page.getByRole('dialog').getByRole('checkbox', { name: 'Flat' }).click()
    },
    docs: true
  },
  { name: 'property', as: 'tenant', path: aFlat, shows: 'Book now', docs: true },
  { name: 'property-location', as: 'tenant', path: aFlat, steps: scrollTo('Amenities') },
  {
    name: 'property-mansion',
    as: 'tenant',
    path: firstOf('/properties?type=mansion'),
    shows: '/night'
  },
  { name: 'own-properties', as: 'owner', path: '/properties', shows: '/month', docs: true },
  { name: 'own-property', as: 'owner', path: ownPg(), shows: 'See all residents', docs: true },
  { name: 'own-property-bookings', as: 'owner', path: ownPg('/bookings'), shows: 'Past' },
  { name: 'own-property-visits', as: 'owner', path: ownPg('/visits'), shows: 'Confirmed' },
  { name: 'own-listing', as: 'owner', path: ownPg('/listing'), shows: 'Edit listing' },
  {
    name: 'own-property-menu',
    as: 'owner',
    path: ownPg(),
    steps: (page) => button(page, 'More').click(),
    shows: 'Pause listing'
  },
  {
    name: 'delete-refused',
    as: 'owner',
    path: ownPg(),
    async steps(page) {
      await button(page, 'More').click()
      await button(page, 'Delete listing').click()
      await button(page, 'Delete').click()
    },
    shows: 'cannot be deleted'
  },
  {
    name: 'editor-errors',
    as: 'owner',
    path: '/properties/new',
    steps: (page) => button(page, 'Next').click(),
    shows: 'Enter a title'
  },
  { name: 'editor-address', as: 'owner', path: editOwn, steps: scrollTo('Street address') },
  {
    name: 'editor-photos',
    as: 'owner',
    path: editOwn,
    steps: (page) => button(page, 'Next').click(),
    shows: 'Cover',
    docs: true
  },
  {
    name: 'editor-hours',
    as: 'owner',
    path: editOwn,
    async steps(page) {
      await button(page, 'Next').click()
      await scrollTo('Visiting hours')(page)
    }
  },
  {
    name: 'editor-stray-pin',
    as: 'owner',
    path: editOwn,
    async steps(page) {
      await scrollTo('Street address')(page)
      for (let step = 0; step < 4; step++) await button(page, 'Zoom out').click()
      const warning = page.getByText('Tenants get directions to it')
      // A tap while the map is still zooming out lands near the address.
      await expect(async () => {
        await page.getByTestId('map').click({ position: { x: 20, y: 120 } })
        await expect(warning).toBeVisible({ timeout: 3000 })
      }).toPass({ timeout: 30_000 })
      await warning.scrollIntoViewIfNeeded()
    },
    shows: 'km from'
  }
]
