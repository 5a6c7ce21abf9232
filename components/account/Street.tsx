import type { ReactElement } from 'react'
import { View } from 'react-native'

import { cn } from '@/utils/classes'

interface Building {
  /** Each floor's windows from the top: `o` is lit. */
  floors: string[]
  wall: string
  top?: string
}

const BUILDINGS: Building[] = [
  { floors: ['.o', '..'], wall: 'bg-outline' },
  {
    floors: ['o..', '..o', '.o.', 'o..'],
    wall: 'bg-ink',
    top: 'h-2.5 w-4 self-start ml-2 rounded-t'
  },
  { floors: ['.o'], wall: 'bg-muted', top: 'h-5 w-10 rounded-t-full' },
  { floors: ['.o', 'o.', '..', '.o', 'o.'], wall: 'bg-ink', top: 'h-3 w-0.5' },
  { floors: ['o.o', '...', '.o.'], wall: 'bg-outline', top: 'h-2.5 w-4 self-end mr-2 rounded-t' },
  { floors: ['..', 'o.'], wall: 'bg-ink', top: 'h-4 w-8 rounded-t-full' }
]

/** A street of homes at dusk, drawn for the sign-in screen. */
export const Street = (): ReactElement => (
  <View
    aria-hidden
    className="h-44 flex-row items-end justify-center gap-1 overflow-hidden rounded-3xl bg-warning-soft">
    <View className="absolute left-8 top-6 h-12 w-12 rounded-full bg-lamp" />
    {BUILDINGS.map(({ floors, wall, top }, building) => (
      <View key={building} className="items-center">
        {!!top && <View className={cn(wall, top)} />}
        <View className={cn('gap-2 rounded-t-lg px-2.5 pb-5 pt-3', wall)}>
          {floors.map((windows, floor) => (
            <View key={floor} className="flex-row gap-1.5">
              {[...windows].map((light, index) => (
                <View
                  key={index}
                  className={cn('h-3.5 w-2.5 rounded-t', light === 'o' ? 'bg-lamp' : 'bg-white/25')}
                />
              ))}
            </View>
          ))}
        </View>
      </View>
    ))}
  </View>
)
