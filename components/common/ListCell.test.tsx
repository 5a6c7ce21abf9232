import { render, screen } from '@testing-library/react-native'

import { ListCell } from './ListCell'

it('gives a late size to the row that it holds now, and to none once it has gone', () => {
  const [before, after] = [jest.fn(), jest.fn()]
  render(<ListCell testID="cell" onLayout={before} />)
  const reportLate = screen.getByTestId('cell').props.onLayout
  screen.rerender(<ListCell testID="cell" onLayout={after} />)
  reportLate('first')
  screen.unmount()
  reportLate('second')
  expect([before.mock.calls, after.mock.calls]).toEqual([[], [['first']]])
})
