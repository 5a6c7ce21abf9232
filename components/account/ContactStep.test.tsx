import { screen, userEvent } from '@testing-library/react-native'

import { renderScreen } from '@/lib/testing'

import { ContactStep } from './ContactStep'

it('points to e-mail, and blames no one, when the SMS budget is spent', async () => {
  const message = 'We cannot send texts just now. Try again later. Codes by e-mail still work.'
  const refusal = { status: 429, code: 'texts_paused', message, retryAfterSeconds: 50_000 }
  const onSend = () => Promise.reject(refusal)
  await renderScreen(<ContactStep kind="either" initial="9160912345" onSend={onSend} />)
  await userEvent.press(screen.getByRole('button', { name: 'Send code' }))
  expect(await screen.findByText(message)).toBeOnTheScreen()
})
