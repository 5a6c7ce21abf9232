import { act, fireEvent, screen } from '@testing-library/react-native'
import * as ImagePicker from 'expo-image-picker'
import * as Sharing from 'expo-sharing'
import { useState } from 'react'
import { Linking, Platform, Share, Text } from 'react-native'

import { Sheet } from '@/components/common/Sheet'
import { MenuSheet } from '@/components/tickets/sheets/MenuSheet'
import { pickImages } from '@/lib/photos/picker'
import { renderScreen } from '@/lib/testing'
import { closingSteps } from '@/lib/testing/modals'

import { callPhone, openDirections } from './otherApps'
import { shareFile, shareText } from './share'

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

const share = jest.spyOn(Share, 'share').mockResolvedValue({})
const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true)
const wait = (milliseconds = 100) => act(() => jest.advanceTimersByTimeAsync(milliseconds))

function Menu({ onChosen }) {
  const [shown, show] = useState('menu')
  const items = [{ icon: 'share', title: 'Choose', onPress: () => void onChosen(show) }]
  return (
    <>
      <MenuSheet visible={shown === 'menu'} onClose={() => show()} title="Menu" items={items} />
      <Sheet visible={shown === 'next'} onClose={() => show()} title="Next">
        <Text>The next sheet</Text>
      </Sheet>
    </>
  )
}

/** Chooses from a menu, whose closing lasts until the result is called. */
async function choose(onChosen) {
  let finish
  jest
    .spyOn(closingSteps, Platform.OS === 'ios' ? 'dismissal' : 'animation')
    .mockReturnValueOnce(new Promise((resolve) => (finish = resolve)))
  await renderScreen(<Menu onChosen={onChosen} />)
  const choice = await screen.findByText('Choose')
  jest.useFakeTimers()
  fireEvent.press(choice)
  await wait(1000)
  return () => (finish(), wait())
}

describe('while a menu is closing', () => {
  beforeEach(() => jest.clearAllMocks())
  afterEach(() => jest.useRealTimers())

  it.each([
    ['a text to share', () => shareText('Job card'), share],
    [
      'a file to share',
      () => shareFile({ name: 'a.csv', mimeType: 'text/csv', content: 'a' }),
      Sharing.shareAsync
    ],
    ['the camera', () => pickImages('camera', 1), ImagePicker.launchCameraAsync],
    ['the library', () => pickImages('library', 1), ImagePicker.launchImageLibraryAsync],
    ['the dialler', () => callPhone('+919160912345'), openURL],
    ['a maps app', () => openDirections({ lat: 13, lng: 77 }), openURL]
  ])('keeps %s until the menu has gone', async (_name, handOver, native) => {
    const finishClosing = await choose(handOver)
    expect(native).not.toHaveBeenCalled()
    await finishClosing()
    expect(native).toHaveBeenCalledTimes(1)
  })

  it('keeps the next sheet until then too', async () => {
    const finishClosing = await choose((show) => show('next'))
    expect(screen.queryByText('The next sheet')).toBeNull()
    await finishClosing()
    expect(screen.getByText('The next sheet')).toBeTruthy()
  })

  it('goes on if the closing is never reported, and does not wait for it again', async () => {
    await choose(() => shareText('First'))
    await wait(2000)
    void shareText('Second')
    await wait()
    expect(share.mock.calls).toEqual([[{ message: 'First' }], [{ message: 'Second' }]])
  })
})
