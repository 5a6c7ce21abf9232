import { fireEvent, screen } from '@testing-library/react-native'

import { renderScreen } from '@/lib/testing'

import { CostsSheet } from './CostsSheet'

const sheet = (visible, partsCost) => (
  <CostsSheet
    visible={visible}
    onClose={jest.fn()}
    ticket={{ id: 'ticket-1', partsCost, labourCost: 0 }}
  />
)

test('a cost saved elsewhere wins over one that was left in the closed sheet', async () => {
  await renderScreen(sheet(true, 10_000), { as: 'owner' })
  fireEvent.changeText(await screen.findByLabelText('Parts'), '0')
  screen.rerender(sheet(false, 10_000))
  screen.rerender(sheet(false, 50_000))
  screen.rerender(sheet(true, 50_000))
  expect(await screen.findByLabelText('Parts')).toHaveDisplayValue('500')
  expect(screen.queryByText('Picked up where you left off')).toBeNull()
})
