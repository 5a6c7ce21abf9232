import { NavigationRouteContext, useRoute } from '@react-navigation/native'
import { useMemo, type ComponentType, type ReactElement } from 'react'

import { pathOfToken } from '@/contract/links'
import { NothingBehindContext, type ShownLink } from '@/hooks/common/useLink'
import { LINK_BASE } from '@/lib/device/incomingLinks'
import { RECORD_ROUTE, type LinkConfig } from '@/lib/navigation'

import type { StackScreen } from '../areas/types'
import { Container, Stack } from './Container'

/** The record's id comes from the link, so that the address stays the one that was sent. */
function WithRecord({ id, Content }: { id: string; Content: ComponentType }): ReactElement {
  const route = useRoute()
  const withId = useMemo(() => ({ ...route, params: { id } }), [route, id])
  return (
    <NavigationRouteContext value={withId}>
      <Content key={id} />
    </NavigationRouteContext>
  )
}

interface Props {
  link: ShownLink
  screens: StackScreen[]
  canLeave: boolean
}

/** The screen that this kind of link opens on, and the others that are open to it. */
export function LinkNavigator({
  link: { kind, token, subjectId },
  screens,
  canLeave
}: Props): ReactElement {
  const { first, others, paths } = useMemo(() => {
    const first = screens.find(({ opensBy }) => opensBy === kind)
    if (!first) throw new Error(`No screen opens by a ${kind} link`)
    const others = screens.filter(({ links }) => links?.includes(kind))
    const paths: LinkConfig = {
      initialRouteName: RECORD_ROUTE,
      screens: {
        [RECORD_ROUTE]: { path: '', alias: [first.path] },
        ...Object.fromEntries(others.map(({ path }) => [path, path]))
      }
    }
    return { first, others, paths }
  }, [kind, screens])

  return (
    <Container paths={paths} base={LINK_BASE && LINK_BASE + pathOfToken(kind, token)}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name={RECORD_ROUTE} options={{ title: first.title }}>
          {() => (
            <NothingBehindContext value={!canLeave}>
              <WithRecord id={subjectId} Content={first.Content} />
            </NothingBehindContext>
          )}
        </Stack.Screen>
        {others.map(({ path, title, Content }) => (
          <Stack.Screen key={path} name={path} component={Content} options={{ title }} />
        ))}
      </Stack.Navigator>
    </Container>
  )
}
