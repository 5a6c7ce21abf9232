const threadWith = (choose) => async (person) => {
  const { items } = await person.get('/conversations')
  return `/chats/${items.find(choose).id}`
}

// Opening a thread reads it, so these are threads with nothing unread.
const withPhoto = threadWith(({ lastMessage }) => lastMessage.preview.startsWith('Cauvery'))

export default [
  { name: 'chats', as: 'owner', path: '/chats', shows: 'covered parking', docs: true },
  { name: 'chat-thread', as: 'owner', path: withPhoto, shows: 'a tanker', docs: true },
  {
    name: 'chat-photo',
    as: 'owner',
    path: withPhoto,
    async steps(page) {
      await page.getByRole('button', { name: 'Open photo' }).click()
      await page.getByRole('button', { name: 'Close' }).waitFor()
    }
  },
  {
    name: 'chat-new',
    as: 'tenant',
    async path(person) {
      const [{ id: propertyId }] = (await person.get('/properties?type=mansion')).items
      return `/chats/${(await person.post('/conversations', { propertyId })).id}`
    },
    shows: 'Say hello'
  },
  {
    name: 'chat-offline',
    as: 'tenant',
    path: threadWith(({ unreadCount, lastMessage }) => lastMessage && !unreadCount),
    async steps(page) {
      await page.getByTestId('message').first().waitFor()
      await page.context().setOffline(true)
      await page.getByRole('textbox', { name: 'Message' }).fill('Would Saturday at 11 suit you?')
      await page.getByRole('button', { name: 'Send', exact: true }).click()
    },
    shows: 'sending',
    docs: true
  }
]
