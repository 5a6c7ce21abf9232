import { useIsFocused } from '@react-navigation/native'
import { useEffect, type ReactElement } from 'react'
import { Platform, View } from 'react-native'

import { Screen } from '@/components/common/Screen'
import { Segments } from '@/components/common/Segments'
import { useParams } from '@/hooks/common/useParams'
import { openLink } from '@/lib/navigation'
import { rememberTab } from '@/lib/session/lastTab'

import { segmentsOf, usePaneCounts, type Tab } from './tabs'

function SegmentedScreen({ tab }: { tab: Tab }): ReactElement {
  const { segment: chosen } = useParams<{ segment: string }>()
  const counts = usePaneCounts(tab)
  const segments = segmentsOf(tab)
  const { Content, Action } = segments.find(({ name }) => name === chosen) ?? tab.panes[0]
  return (
    <Screen title={tab.label} actions={Action && <Action />} scroll={false}>
      <View className="px-4 pb-2">
        <Segments
          label={tab.label}
          options={segments.map(({ name, label }, index) => ({
            value: name,
            label,
            count: counts[index]
          }))}
          value={chosen}
          onChange={(name) => openLink(tab.path + name)}
        />
      </View>
      <Content />
    </Screen>
  )
}

export function TabScene({ tab }: { tab: Tab }): ReactElement {
  const isFocused = useIsFocused()
  const { segment = '' } = useParams<{ segment?: string }>()
  useEffect(() => {
    if (isFocused) rememberTab(tab.path + segment)
  }, [isFocused, tab.path, segment])

  // A browser would still let the keyboard reach the controls of a tab that lies beneath another.
  const hidden = !isFocused && Platform.OS === 'web'
  const [{ Content }] = tab.panes
  return (
    <View className="flex-1" style={{ display: hidden ? 'none' : 'flex' }}>
      {tab.panes.length > 1 ? <SegmentedScreen tab={tab} /> : <Content />}
    </View>
  )
}
