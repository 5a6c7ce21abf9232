const press = (page, name) => page.getByRole('button', { name }).click()

export default [
  { name: 'sign-in', as: null, path: '/', shows: 'look around', docs: true },
  {
    name: 'sign-in-code',
    as: null,
    path: '/',
    async steps(page) {
      await page.getByLabel('Phone or e-mail').fill('lakshminarayanan.venkataraman@example.com')
      await press(page, 'Send code')
      await page.getByLabel('Code', { exact: true }).fill('123456')
    },
    shows: 'That code is wrong'
  },
  { name: 'onboarding', as: '+919160912345', path: '/', shows: 'About you', docs: true },
  { name: 'profile', as: 'tenant', path: '/profile', shows: 'Sign out', docs: true },
  { name: 'profile-owner', as: 'owner', path: '/profile', shows: 'Sign out' },
  {
    name: 'profile-name',
    as: 'tenant',
    path: '/profile',
    steps: (page) => press(page, /^Name/),
    shows: 'Your name'
  },
  { name: 'profile-phone', as: 'tenant', path: '/profile/phone', shows: 'Send code' },
  {
    name: 'delete-account-refused',
    as: 'tenant',
    path: '/profile',
    async steps(page) {
      await press(page, 'Delete account')
      await press(page.getByRole('dialog'), 'Delete')
      await page.getByRole('alert').waitFor()
    }
  },
  { name: 'notifications', as: 'owner', path: '/notifications', docs: true },
  { name: 'notification-settings', as: 'owner', path: '/profile/notifications', shows: 'Chats' },
  { name: 'not-found', as: 'staff', path: '/dashboard', shows: 'Not found' }
]
