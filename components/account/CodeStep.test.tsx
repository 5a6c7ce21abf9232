import { fireEvent, screen, userEvent } from '@testing-library/react-native'

import { NO_CONNECTION } from '@/lib/api/errors'
import { renderScreen } from '@/lib/testing'

import { CodeStep } from './CodeStep'

test('a code whose reply was lost is not called wrong, and a new one can be sent at once', async () => {
  const onVerify = jest
    .fn()
    .mockRejectedValueOnce(NO_CONNECTION)
    .mockRejectedValue({ status: 400, code: 'wrong_code', message: 'That code is wrong' })
  await renderScreen(
    <CodeStep sentTo="+91 98765 43210" sentAt={Date.now()} onVerify={onVerify} />,
    { as: null }
  )
  fireEvent.changeText(screen.getByLabelText('Code'), '123456')
  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }))
  await screen.findByText(/may have used up that code/)
  expect(screen.getByRole('button', { name: 'Resend code' })).toBeEnabled()

  fireEvent.changeText(screen.getByLabelText('Code'), '654321')
  expect(await screen.findByText('That code is wrong')).toBeOnTheScreen()
})
