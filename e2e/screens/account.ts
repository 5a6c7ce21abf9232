const press = (page, name) => page.getByRole('button', { name }).click()

async function onboard(page, phone?) {
  await page.getByRole('radio', { name: 'Tenant' }).click()
  await page.getByLabel('Full name').fill('Kavya Menon')
  if (phone) await page.getByLabel('Phone number').fill(phone)
  await press(page, 'Continue')
  await page.getByText('About you').waitFor({ state: 'hidden' })
}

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
    name: 'profile-phone-saved',
    as: '+919160912346',
    path: '/profile/phone',
    async steps(page) {
      await onboard(page)
      await page.getByLabel('Phone number').fill('91609 12347')
      await press(page, 'Send code')
      await page.getByLabel('Code', { exact: true }).fill('000000')
    },
    shows: 'Your new number is saved'
  },
  { name: 'profile-email', as: 'tenant', path: '/profile/email', shows: 'Send code' },
  {
    name: 'sign-out-others',
    as: 'tenant',
    path: '/profile',
    steps: (page) => press(page, 'Sign out other devices'),
    shows: 'will need a new code'
  },
  {
    name: 'prove-phone',
    as: 'kavya@example.com',
    path: '/',
    steps: (page) => onboard(page, '91609 12348'),
    shows: 'code sent to'
  },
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
