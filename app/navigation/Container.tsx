import { DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import noop from 'lodash/noop'
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react'
import { Platform } from 'react-native'

import { colors } from '@/constants/theme'
import { connectNavigator, navigationRef, type LinkConfig } from '@/lib/navigation'
import { resumeInterruptedPick } from '@/lib/photos/photoDraft'

export const Stack = createNativeStackNavigator()

const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.white } }

interface Props {
  paths: LinkConfig
  /** Where the paths start in a browser's address bar. */
  base: string | undefined
  children: ReactNode
}

/** Holds the account's screens or a link's, and lets `openLink` move among them. */
export function Container({ paths, base, children }: Props): ReactElement {
  const linking = useMemo(
    // Only a browser's address bar is left to React Navigation. A phone's links go through
    // `openLink`, which holds them until someone has signed in.
    () => ({ enabled: Platform.OS === 'web', prefixes: [], config: { ...paths, path: base } }),
    [paths, base]
  )

  useEffect(() => {
    if (navigationRef.isReady()) connectNavigator(paths)
  }, [paths])
  useEffect(() => () => connectNavigator(null), [])

  function onReady(): void {
    connectNavigator(paths)
    resumeInterruptedPick().catch(noop)
  }

  return (
    <NavigationContainer ref={navigationRef} theme={theme} linking={linking} onReady={onReady}>
      {children}
    </NavigationContainer>
  )
}
