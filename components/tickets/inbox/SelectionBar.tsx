import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Button, ButtonRow } from '@/components/common/Button'
import { Text } from '@/components/common/Text'
import { sizes } from '@/constants/theme'
import { useBottomSpace } from '@/hooks/common/useBottomSpace'
import type { Selection } from '@/hooks/tickets/useSelection'

interface Props {
  selection: Selection
  onAssign: () => void
  onGroup: () => void
}

export function SelectionBar({ selection, onAssign, onGroup }: Props): ReactElement {
  const { length } = selection.tickets
  const paddingBottom = useBottomSpace() + sizes.tabBarMargin
  const button = { small: true, needsNetwork: true, disabled: length === 0, className: 'min-h-12' }
  return (
    <View className="border-t border-line bg-white px-4" style={{ paddingBottom }}>
      <View className="-mr-2 flex-row items-center">
        <Text variant="strong" aria-live="polite" className="flex-1">
          {length} selected
        </Text>
        <Button small variant="link" label="Select all" onPress={selection.pickAll} />
        <Button small variant="link" label="Done" onPress={selection.end} />
      </View>
      <ButtonRow>
        <Button {...button} variant="outline" icon="git-merge" label="Group" onPress={onGroup} />
        <Button {...button} icon="person-add" label="Assign" onPress={onAssign} />
      </ButtonRow>
    </View>
  )
}
