import { useState, type ReactElement } from 'react'
import { Keyboard, View } from 'react-native'

import { Icon, type IconName } from '@/components/common/Icon'
import { IconButton } from '@/components/common/IconButton'
import { SearchBox } from '@/components/common/SearchBox'
import { Text } from '@/components/common/Text'
import { Touchable } from '@/components/common/Touchable'
import { shadows } from '@/constants/theme'
import type { Place } from '@/contract/places'
import { useDebounced } from '@/hooks/common/useDebounced'
import { usePlaceSuggestionsQuery } from '@/lib/api/places'

// As many as fit above a small phone's keyboard.
const MAX_SUGGESTIONS = 4

const PLACE_ICONS: Record<Place['kind'], IconName> = {
  city: 'business-outline',
  area: 'location-outline',
  'postal-code': 'mail-outline'
}

interface Props {
  text: string
  onChangeText: (text: string) => void
  filterCount: number
  onOpenFilters: () => void
}

export function PlaceSearch({
  text,
  onChangeText,
  filterCount,
  onOpenFilters
}: Props): ReactElement {
  const [focused, setFocused] = useState(false)
  // In a browser the focus leaves the box a moment before it reaches the tapped suggestion.
  const open = useDebounced(focused, 80)
  const q = useDebounced(text.trim(), 150)
  const { data } = usePlaceSuggestionsQuery({ q }, { skip: !focused && !open })
  const places = (open && data?.items.slice(0, MAX_SUGGESTIONS)) || []
  const focus = { onFocus: () => setFocused(true), onBlur: () => setFocused(false) }

  function pick({ label }: Place): void {
    onChangeText(label)
    setFocused(false)
    Keyboard.dismiss()
  }

  return (
    <View className="z-10 flex-row items-center gap-2">
      <SearchBox
        label="City, area or PIN code"
        value={text}
        onChangeText={onChangeText}
        className="flex-1"
        {...focus}
      />
      <IconButton
        variant="primary"
        icon="options-outline"
        label="Filters"
        count={filterCount}
        onPress={() => {
          Keyboard.dismiss()
          onOpenFilters()
        }}
        className="h-12 w-12 rounded-2xl"
      />
      {places.length > 0 && (
        <View
          role="group"
          aria-label="Suggestions"
          className="absolute left-0 right-0 top-full mt-2 rounded-2xl bg-white py-1"
          style={{ boxShadow: shadows.floating }}>
          {places.map((place) => (
            <Touchable
              key={place.label + place.state}
              onPress={() => pick(place)}
              className="min-h-12 flex-row items-center gap-3 px-3.5"
              {...focus}>
              <Icon name={PLACE_ICONS[place.kind]} color="muted" />
              <Text numberOfLines={1} className="flex-1 font-medium">
                {place.name}
                <Text variant="detail" className="font-normal">
                  {`  ${place.kind === 'city' ? place.state : place.city}`}
                </Text>
              </Text>
            </Touchable>
          ))}
        </View>
      )}
    </View>
  )
}
