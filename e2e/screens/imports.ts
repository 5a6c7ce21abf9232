const SHEET = [
  'Banyan PG, January list',
  'Tenant Name\tMobile No.\tRoom No\tDOJ\tRent',
  'Aditya Kulkarni\t9845011001\t301\t05/03/26\t8500',
  'ಸುರೇಶ್ ಕುಮಾರ್\t98450 11002 / 99000 11002\t301\t12 Jun 2026\t8500',
  'Imran Shaikh\t9.84501E+09\t302\t01/08/26\t9000',
  'Total\t3\t\t\t26000'
].join('\n')

const tap = (page, name) => page.getByRole('button', { name }).last().click()

async function theEmptiestPg(owner) {
  const { items } = await owner.get('/me/properties?limit=100')
  const beds = ({ availability }) => availability.bedsLeft ?? 0
  return `/residents/import?propertyId=${items.toSorted((a, b) => beds(b) - beds(a))[0].id}`
}

/** The pasted rows are a draft, so only the first visit has to paste them. */
const preview = (then?) => async (page) => {
  const field = page.getByLabel('Rows from your spreadsheet')
  await field.or(page.getByRole('button', { name: 'Paste rows' })).click()
  await field.fill(SHEET)
  await tap(page, 'Read the rows')
  if (then) await tap(page, then)
}

const on = { as: 'owner', path: theEmptiestPg }

export default [
  { name: 'import-start', ...on, shows: 'Use the list you already keep', docs: true },
  { name: 'import-preview', ...on, steps: preview(), shows: '1 to fix', docs: true },
  { name: 'import-fix', ...on, steps: preview(/Imran/), shows: 'Leave out', docs: true },
  { name: 'import-columns', ...on, steps: preview(/^Columns/), shows: 'Use these columns' }
]
