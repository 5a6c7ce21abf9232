import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { signOut } from '@/lib/session/lifecycle'

import { DeleteAccountDialog } from './LeaveRows'

/** The ways out for someone who cannot reach Profile yet. */
export function SetupExits(): ReactElement {
  const dialog = useDisclosure()
  return (
    <View className="flex-row flex-wrap justify-center">
      <Button small variant="link" label="Use another account" onPress={signOut} />
      <Button small variant="link" label="Delete account" onPress={dialog.open} />
      <DeleteAccountDialog {...dialog} />
    </View>
  )
}
