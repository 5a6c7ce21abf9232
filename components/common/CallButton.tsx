import type { ReactElement } from 'react'

import { callPhone } from '@/lib/device/otherApps'

import { IconButton } from './IconButton'

/** For the end of a person's row. */
export const CallButton = ({ name, phone }: { name: string; phone: string }): ReactElement => (
  <IconButton
    variant="soft"
    icon="call-outline"
    label={`Call ${name}`}
    onPress={() => callPhone(phone)}
  />
)
