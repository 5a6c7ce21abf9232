import noop from 'lodash/noop'
import { useEffect, useMemo, type ReactElement } from 'react'

import { EmptyState, NOT_FOUND } from '@/components/common/EmptyState'
import { Screen } from '@/components/common/Screen'
import { PRODUCT_NAME } from '@/contract/product'
import type { Position } from '@/contract/rights'
import { SECOND } from '@/contract/time'
import { LINK_BASE } from '@/lib/device/incomingLinks'
import { prepareOfflineStart } from '@/lib/device/offlineStart'
import { TABS_ROUTE } from '@/lib/navigation'
import { keepCurrent } from '@/lib/offline/keepCurrent'

import { areas } from '../areas'
import { loadLazyScreens } from '../lazyScreen'
import { Container, Stack } from './Container'
import { linkConfigFor, NOT_FOUND_ROUTE, screensFor } from './links'
import { TabNavigator } from './TabNavigator'

/** Long enough for the first screen to have had the network to itself. */
const HEAD_START = 2 * SECOND

const NotFoundScreen = (): ReactElement => (
  <Screen title={PRODUCT_NAME}>
    <EmptyState {...NOT_FOUND} />
  </Screen>
)

function Background({ useWork }: { useWork: () => void }): null {
  useWork()
  return null
}

/** A change of position keeps the screens that the new one has too, with what is typed in them. */
export function Navigator({ position }: { position: Position }): ReactElement {
  const paths = useMemo(() => linkConfigFor(position), [position])

  useEffect(() => {
    let stopKeeping: () => void = noop
    const timer = setTimeout(() => {
      loadLazyScreens().then(prepareOfflineStart, noop)
      stopKeeping = keepCurrent(position)
    }, HEAD_START)
    return () => {
      clearTimeout(timer)
      stopKeeping()
    }
  }, [position])

  return (
    <Container paths={paths} base={LINK_BASE}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name={TABS_ROUTE}>{() => <TabNavigator position={position} />}</Stack.Screen>
        {screensFor(position).map(({ path, title, Content }) => (
          <Stack.Screen key={path} name={path} component={Content} options={{ title }} />
        ))}
        <Stack.Screen
          name={NOT_FOUND_ROUTE}
          component={NotFoundScreen}
          options={{ title: 'Not found' }}
        />
      </Stack.Navigator>
      {areas
        .flatMap((area) => area.background ?? [])
        .map(
          (work, index) =>
            work.positions.includes(position) && <Background key={index} useWork={work.useWork} />
        )}
    </Container>
  )
}
