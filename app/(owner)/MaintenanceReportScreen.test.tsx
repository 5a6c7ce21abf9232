import { screen, userEvent, waitFor } from '@testing-library/react-native'

import { exportMaintenanceReport, getMaintenanceReport } from '@/contract/reports'
import { monthOf, shiftMonth } from '@/contract/time'
import { shareFile } from '@/lib/device/share'
import { renderScreen, server } from '@/lib/testing'

import MaintenanceReportScreen from './MaintenanceReportScreen'

jest.mock('@/lib/device/share')

const cost = { jobs: 2, parts: 12_500_050, labour: 80_000 }
const reportOf = (month, opened) => ({
  month,
  opened,
  closed: 2,
  completed: 2,
  overdue: 0,
  medianSecondsToAssign: null,
  medianSecondsToFix: 12_600,
  cost,
  byProperty: [{ ...cost, propertyId: 'pg', title: 'Sunrise PG' }],
  byCategory: [{ ...cost, category: 'plumbing' }],
  byPerson: [],
  residentShares: { total: 0, settled: 0 },
  byStaff: [{ assigneeId: 'ravi', name: 'Ravi Kumar', jobs: 2, ratedJobs: 1, rating: 4 }],
  trend: [{ month, opened, closed: 2 }]
})

test('steps back a month, and shares that month’s file with its byte order mark', async () => {
  const lastMonth = shiftMonth(monthOf(Date.now()), -1)
  server.on(getMaintenanceReport, ({ month }) => reportOf(month, month === lastMonth ? 7 : 3))
  server.on(exportMaintenanceReport, ({ month }) => `Report of ${month}`)
  await renderScreen(<MaintenanceReportScreen />, { as: 'owner' })

  expect(await screen.findByLabelText('Opened: 3')).toBeOnTheScreen()
  expect(screen.getByText('₹1,25,000.50 parts and ₹800 labour, on 2 jobs')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled()
  await userEvent.press(screen.getByRole('button', { name: 'Previous month' }))
  expect(await screen.findByLabelText('Opened: 7')).toBeOnTheScreen()
  await userEvent.press(screen.getByRole('button', { name: 'Export CSV' }))

  await waitFor(() =>
    expect(shareFile).toHaveBeenCalledWith({
      name: `maintenance-${lastMonth}.csv`,
      mimeType: 'text/csv',
      content: `\uFEFFReport of ${lastMonth}`
    })
  )
})
