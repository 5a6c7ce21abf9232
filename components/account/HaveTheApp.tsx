import type { ReactElement } from 'react'
import { Platform } from 'react-native'

import { Button } from '@/components/common/Button'
import { openInApp } from '@/lib/device/otherApps'

/** In a browser, passes a link's path to the installed app, where they may be signed in already. */
export const HaveTheApp = ({ path }: { path: string }): ReactElement | null =>
  Platform.OS === 'web' ? (
    <Button
      small
      variant="link"
      label="I have the app"
      onPress={() => openInApp(`rentalplatform:/${path}`)}
    />
  ) : null
