import { useState, type ReactElement } from 'react'
import { Keyboard, View } from 'react-native'

import { Button } from '@/components/common/Button'
import { Screen } from '@/components/common/Screen'
import { Feed } from '@/components/listings/explore/Feed'
import { PlaceSearch } from '@/components/listings/explore/PlaceSearch'
import { QuickFilters } from '@/components/listings/explore/QuickFilters'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { useSearch } from '@/hooks/listings/useSearch'
import { countFilters } from '@/lib/listings/search'

import { lazyScreen, SheetFallback } from '../lazyScreen'

const FilterSheet = lazyScreen('FilterSheet', SheetFallback)
const MapResults = lazyScreen('MapResults')

export default function ExploreScreen(): ReactElement {
  const { typed, settled, change } = useSearch()
  const [onMap, setOnMap] = useState(false)
  const sheet = useDisclosure()

  return (
    <Screen
      title="Explore"
      scroll={false}
      actions={
        <Button
          small
          variant="soft"
          icon={onMap ? 'list' : 'map-outline'}
          label={onMap ? 'List' : 'Map'}
          onPress={() => setOnMap(!onMap)}
          className="rounded-full px-4"
        />
      }>
      <View className="z-10 gap-2 px-4 pb-1">
        <PlaceSearch
          text={typed.text}
          onChangeText={(text) => change({ text, near: null })}
          filterCount={countFilters(typed.filters)}
          onOpenFilters={sheet.open}
        />
        <QuickFilters search={typed} onChange={change} />
      </View>
      <View className="flex-1" onTouchStart={Keyboard.dismiss}>
        {onMap ? <MapResults search={settled} /> : <Feed search={settled} onChange={change} />}
      </View>
      <FilterSheet {...sheet} filters={typed.filters} onApply={(filters) => change({ filters })} />
    </Screen>
  )
}
