import { personFor } from '../support/demo'

const find = async (person, status, choose) =>
  (await person.get(`/visits?limit=100&status=${status}`)).items.find(choose)

const visitPage = (status, choose) => async (person) =>
  `/visits/${(await find(person, status, choose)).id}`

const tap = (page, role, name) => page.getByRole(role, { name }).first().click()

/** A screen of the listing that one of the owner's waiting requests is for. */
const listingPage = (choose, page) => async (_person, server) => {
  const { propertyId } = await find(await personFor(server, 'owner'), 'pending', choose)
  return `/properties/${propertyId}/${page}`
}

const isInGroup = ({ choices }) => choices[0].rivals === 3
const isCall = ({ isVideo }) => isVideo

export default [
  {
    name: 'visit-places',
    as: 'tenant',
    path: listingPage(isInGroup, 'visit'),
    steps: (page) => tap(page, 'radio', /^Saturday/),
    shows: '6 places left',
    docs: true
  },
  {
    name: 'visit-by-video',
    as: 'tenant',
    path: listingPage(isCall, 'visit'),
    steps: (page) => tap(page, 'radio', 'Video call'),
    shows: 'shows you round by video'
  },
  {
    name: 'visit-proposal',
    as: 'tenant',
    path: visitPage('confirmed', ({ otherTimes }) => otherTimes.length),
    shows: 'proposes a new time',
    docs: true
  },
  {
    name: 'visit-confirm-all',
    as: 'owner',
    path: '/requests/visits',
    async steps(page) {
      await page.getByText('Waiting for your answer').hover()
      const button = page.getByRole('button', { name: /^Confirm all/ })
      while (!(await button.count())) {
        await page.mouse.wheel(0, 300)
        await page.evaluate(() => new Promise(requestAnimationFrame))
      }
      await button.evaluate((element) => element.scrollIntoView({ block: 'center' }))
    },
    shows: 'Confirm all',
    docs: true
  },
  {
    name: 'visit-turn-away',
    as: 'owner',
    path: visitPage('pending', ({ note }) => note?.includes('Pune')),
    steps: (page) => tap(page, 'button', /^Confirm /),
    shows: 'This turns away',
    docs: true
  },
  {
    name: 'visit-propose',
    as: 'owner',
    path: visitPage('confirmed', ({ property }) => property.area === 'Whitefield'),
    async steps(page) {
      await tap(page, 'button', 'Propose a time')
      await tap(page, 'checkbox', /^10:30 am/)
    },
    shows: 'Propose 1 time'
  },
  {
    name: 'visit-video-request',
    as: 'owner',
    path: visitPage('pending', isCall),
    shows: 'Video call'
  },
  {
    name: 'visit-settings-places',
    as: 'owner',
    path: listingPage(isInGroup, 'visit-settings'),
    shows: 'Visitors at a time'
  },
  {
    name: 'availability-break',
    as: 'manager',
    path: '/availability',
    steps: (page) => tap(page, 'button', /1:00 pm and/),
    shows: 'Break from'
  }
]
