export default [
  { name: 'today', as: 'manager', path: '/today', shows: 'Visits to answer', docs: true },
  {
    name: 'today-schedule',
    as: 'owner',
    path: '/dashboard',
    steps: (page) => page.getByText('Your figures').scrollIntoViewIfNeeded(),
    shows: 'Today’s visits and repairs'
  },
  {
    name: 'first-steps',
    as: '+919160912355',
    path: '/',
    async steps(page) {
      await page.getByRole('radio', { name: 'Owner' }).click()
      await page.getByLabel('Full name').fill('Kavya Menon')
      await page.getByRole('button', { name: 'Continue' }).click()
    },
    shows: 'Add a property',
    docs: true
  }
]
