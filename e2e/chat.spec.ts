import { HOUR } from '@/contract/time'
import { addConversation, addMessages, history, say } from '@/server/testing/chat'
import { jpeg } from '@/server/testing/images'
import { addListing } from '@/server/testing/listings'

import { expect, test } from './support/test'

const composer = (page) => page.getByRole('textbox', { name: 'Message' })
const bubbles = (page) => page.getByTestId('message')
const bubble = (page, text) => bubbles(page).filter({ has: page.getByText(text, { exact: true }) })
const bodies = async (person, id) => (await history(person, id)).map(({ body }) => body)

const savedOnDevice = (page, pattern) =>
  expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toMatch(pattern)

async function write(page, text) {
  await composer(page).fill(text)
  await page.getByRole('button', { name: 'Send', exact: true }).click()
}

/**
 * Puts a switch between the app and the server. The app's own files still load while it is down, as
 * they would on a phone. `loses(frame)` true cuts the socket before that frame reaches the app.
 */
async function faultyNetwork(page) {
  const network = { up: true, sent: [], loses: () => false, sockets: [] }
  await page.route(
    (url) => !url.pathname.startsWith('/app'),
    (route) => (network.up ? route.fallback() : route.abort('internetdisconnected'))
  )
  await page.routeWebSocket(/socket\.io/, (app) => {
    if (!network.up) return app.close()
    const server = app.connectToServer()
    let isCut = false
    network.sockets.push(app)
    app.onMessage((frame) => {
      network.sent.push(frame)
      server.send(frame)
    })
    server.onMessage((frame) => {
      isCut ||= network.loses(frame)
      return isCut ? app.close() : app.send(frame)
    })
  })
  network.cut = () => {
    network.up = false
    return Promise.all(network.sockets.splice(0).map((socket) => socket.close()))
  }
  await page.reload()
  return network
}

async function heapMegabytes(page) {
  await page.requestGC()
  const devtools = await page.context().newCDPSession(page)
  return (await devtools.send('Runtime.getHeapUsage')).usedSize / 2 ** 20
}

async function openThread(server, openApp) {
  const pair = await addConversation(server)
  const page = await openApp(pair.tenant, `/chats/${pair.id}`)
  await expect(page.getByText('Say hello to Omkar Owner')).toBeVisible()
  return { ...pair, page }
}

test('acceptance 10: a message written offline shows "sending", then is delivered and read', async ({
  server,
  openApp
}) => {
  const [tenant, owner] = await Promise.all([server.person('tenant'), server.person('owner')])
  const page = await openApp(tenant, `/properties/${(await addListing(server, owner)).id}`)
  await page.getByRole('button', { name: 'Chat with owner' }).click()
  await expect(page.getByText('Say hello to Omkar Owner')).toBeVisible()
  const ownerPage = await openApp(owner, '/chats')
  const ownerNetwork = await faultyNetwork(ownerPage)
  await expect(ownerPage.getByText('No chats yet')).toBeVisible()

  await page.context().setOffline(true)
  await write(page, 'Is it still free?')
  await expect(bubble(page, 'Is it still free?')).toContainText('sending')
  await page.context().setOffline(false)
  await expect(bubble(page, 'Is it still free?')).toContainText('sent')

  // The owner has only seen the list, and answers from it offline.
  await expect(ownerPage.getByLabel('Chats, 1')).toBeVisible()
  const row = ownerPage.getByRole('button', { name: /^Asha Tenant, 1 unread.*Is it still free/ })
  await expect(row).toBeVisible()
  await savedOnDevice(ownerPage, /body\W+Is it still free/)
  await ownerNetwork.cut()
  await row.click()
  await expect(bubble(ownerPage, 'Is it still free?')).toBeVisible()
  await write(ownerPage, 'Yes, it is')
  ownerNetwork.up = true
  await expect(bubble(page, 'Is it still free?')).toContainText('read')
  await expect(bubble(page, 'Yes, it is')).toBeVisible()
  await expect.poll(() => owner.get('/conversations/unread')).toEqual({ count: 0 })
})

test('A, B and C queued offline outlive a restart and a lost acknowledgement', async ({
  server,
  openApp
}) => {
  const { owner, id, page } = await openThread(server, openApp)
  const asOwner = await owner.connect()
  const network = await faultyNetwork(page)
  await expect(composer(page)).toBeVisible()
  await network.cut()
  for (const text of ['A', 'B', 'C']) await write(page, text)
  await composer(page).fill('Half a thou')
  await savedOnDevice(page, /Half a thou/)

  await page.reload()
  await expect(bubbles(page).getByText('sending')).toHaveCount(3)
  await expect(composer(page)).toHaveValue('Half a thou')

  // HTTP stays down for sends until B has gone by the socket and lost its acknowledgement.
  let losses = 0
  await page.route('**/conversations/*/messages', (route) => {
    network.sent.push(losses ? route.request().postData() : '')
    return losses ? route.fallback() : route.abort('internetdisconnected')
  })
  network.loses = (frame) => frame.includes('"body":"B"') && losses++ === 0
  network.up = true
  await expect(bubble(page, 'C')).toContainText('sent')

  await asOwner.caughtUp()
  expect(network.sent.filter((frame) => frame.includes('"body":"B"'))).toHaveLength(2)
  expect(asOwner.heard('message:new').map(({ body }) => body)).toEqual(['A', 'B', 'C'])
  expect(await bodies(owner, id)).toEqual(['A', 'B', 'C'])
  await expect(bubbles(page)).toHaveCount(3)
})

test('a lost reply to a token refresh keeps the sign-in and the queue, photo and all', async ({
  server,
  openApp
}) => {
  const { owner, id, page } = await openThread(server, openApp)
  const network = await faultyNetwork(page)
  await expect(composer(page)).toBeVisible()
  await network.cut()
  const chooser = page.waitForEvent('filechooser')
  await page.getByRole('button', { name: 'Choose photos' }).click()
  await (await chooser).setFiles({ name: 'a.jpg', mimeType: 'image/jpeg', buffer: await jpeg() })
  await expect(page.getByRole('button', { name: 'Remove photo 1' })).toBeVisible()
  await write(page, 'This tap')
  await write(page, 'It drips')
  await savedOnDevice(page, /body\W+It drips/)
  await page.reload()
  await expect(bubbles(page).getByText('sending')).toHaveCount(2)

  server.clock.advance(HOUR)
  let refreshes = 0
  await page.route('**/auth/refresh', async (route) => {
    if (!network.up || refreshes++ > 0) return route.fallback()
    await route.fetch()
    await route.abort('internetdisconnected')
  })
  network.up = true

  await expect(bubble(page, 'It drips')).toContainText('sent')
  expect(refreshes).toBe(2)
  expect(await history(owner, id)).toMatchObject([
    { body: 'This tap', imageUrl: expect.stringContaining('/media/') },
    { body: 'It drips', imageUrl: null }
  ])
  await page.getByRole('button', { name: 'Open photo' }).click()
  await expect(page.getByRole('img', { name: 'Photo, 1 of 1' }).last()).toBeVisible()
})

test('with WebSockets blocked, messages are sent, heard and read all the same', async ({
  server,
  openApp
}) => {
  const { tenant, owner, id, page } = await openThread(server, openApp)
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close())
  await page.reload()
  await write(page, 'Is it still free?')
  await expect(bubble(page, 'Is it still free?')).toContainText('sent')

  await owner.post(`/conversations/${id}/read`)
  await say(await owner.connect(), id, 'Yes, it is')
  await expect(bubble(page, 'Yes, it is')).toBeVisible()
  await expect(bubble(page, 'Is it still free?')).toContainText('read')
  await expect.poll(() => tenant.get('/conversations/unread')).toEqual({ count: 0 })
})

test('the thread follows a burst of photos, and reads nothing behind the viewer', async ({
  server,
  openApp
}) => {
  const { tenant, owner, id, page } = await openThread(server, openApp)
  const asOwner = await owner.connect()
  const unread = async () => (await tenant.get('/conversations/unread')).count
  const tall = await jpeg({ width: 48, height: 64 })
  const devtools = await page.context().newCDPSession(page)
  await devtools.send('Emulation.setCPUThrottlingRate', { rate: 4 })
  for (const pause of [0, 10, 30, 60]) {
    const photos = await Promise.all([1, 2, 3, 4, 5].map(() => owner.upload(tall)))
    for (const [index, { url }] of photos.entries()) {
      await say(asOwner, id, `Photo ${pause}.${index}`, { imageUrl: url })
      await page.waitForTimeout(pause)
    }
    await expect(page.getByText(`Photo ${pause}.4`, { exact: true })).toBeInViewport()
    await expect.poll(unread).toBe(0)
  }

  await devtools.send('Emulation.setCPUThrottlingRate', { rate: 1 })

  await bubble(page, 'Photo 60.4').getByRole('button', { name: 'Open photo' }).click()
  await say(asOwner, id, 'Seen them?')
  await expect(bubble(page, 'Seen them?')).toBeAttached()
  await savedOnDevice(page, /preview\W+Seen them/)
  expect(await unread()).toBe(1)
  await page.getByRole('button', { name: 'Close' }).click()
  await expect.poll(unread).toBe(0)
})

test('1,000 messages missed offline scroll back with no gap and flat rows and memory', async ({
  server,
  openApp
}) => {
  const { tenant, owner, id, page } = await openThread(server, openApp)
  const asOwner = await owner.connect()
  await say(asOwner, id, 'Message 1')
  await expect(bubble(page, 'Message 1')).toBeVisible()
  await page.context().setOffline(true)
  await addMessages(server, id, owner, 999, 2)
  await page.context().setOffline(false)
  await expect(bubble(page, 'Message 1000')).toBeInViewport()

  const heapBefore = await heapMegabytes(page)
  const { seen, mostMounted } = await page.getByTestId('transcript').evaluate(async (list) => {
    const scroller = [list, ...list.querySelectorAll('div')].find(
      (each) => getComputedStyle(each).overflowY === 'auto'
    )
    const numbers = new Set()
    let most = 0
    while (!numbers.has(1)) {
      const rows = [...list.querySelectorAll('[data-testid=message]')]
      most = Math.max(most, rows.length)
      for (const row of rows) numbers.add(Number(/Message (\d+)/.exec(row.innerText)[1]))
      // Only once the rows at the top are drawn, as a reader would.
      const { top } = scroller.getBoundingClientRect()
      const isDrawn = rows.some((row) => Math.abs(row.getBoundingClientRect().top - top) < 100)
      if (isDrawn) scroller.scrollTop -= scroller.clientHeight
      await new Promise(requestAnimationFrame)
    }
    return { seen: numbers.size, mostMounted: most }
  })
  expect(seen).toBe(1000)
  expect(mostMounted).toBeLessThan(70)
  expect((await heapMegabytes(page)) - heapBefore).toBeLessThan(5)

  // One that comes meanwhile neither moves the reader nor counts as read.
  await say(asOwner, id, 'Newest')
  const goToNewest = page.getByRole('button', { name: 'Go to the newest message, 1' })
  await expect(goToNewest).toBeVisible()
  await expect(bubble(page, 'Message 1')).toBeAttached()
  await goToNewest.click()
  await expect(bubble(page, 'Newest')).toBeInViewport()
  await expect.poll(() => tenant.get('/conversations/unread')).toEqual({ count: 0 })

  // A keyboard takes the lower part of the screen.
  await page.setViewportSize({ width: 390, height: 420 })
  await expect(bubble(page, 'Newest')).toBeInViewport()
})
