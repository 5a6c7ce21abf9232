import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { OfflineNote } from './Callout'

export interface FooterProps {
  /** Pinned to the bottom, above the keyboard. Pair two buttons with `ButtonRow`. */
  footer?: ReactNode
  /** Shown above the footer while offline: "Reconnect to send this ticket." */
  offlineReason?: string
}

export const Footer = ({ footer, offlineReason }: FooterProps): ReactElement | null =>
  footer ? (
    <View className="gap-2 border-t border-line bg-white px-4 py-3">
      {!!offlineReason && <OfflineNote reason={offlineReason} />}
      {footer}
    </View>
  ) : null
