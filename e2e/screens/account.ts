export default [
  { name: 'sign-in', as: null, path: '/', shows: 'Phone or e-mail', docs: true },
  { name: 'profile', as: 'tenant', path: '/profile', shows: 'Sign out' },
  {
    name: 'notification-settings',
    as: 'owner',
    path: '/profile',
    steps: (page) => page.getByText('Notification settings').click()
  }
]
