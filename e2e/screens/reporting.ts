const FORM = '/tickets/new'

const choose = (name) => (page) => page.getByRole('radio', { name }).click()

export default [
  {
    name: 'report-quick-check',
    as: 'tenant',
    path: FORM,
    steps: choose('Geyser not heating'),
    shows: 'Quick check'
  },
  {
    name: 'report-emergency',
    as: 'tenant',
    path: FORM,
    steps: choose('Sparks or burning smell'),
    shows: 'Call 112'
  }
]
