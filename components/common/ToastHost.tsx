import { useEffect, type ReactElement } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfig } from 'react-native-toast-message'

import { shadows } from '@/constants/theme'
import { toast, type Notice } from '@/lib/toast'

import { Button } from './Button'
import { IconTile } from './Icon'
import { Text } from './Text'

const looks = {
  success: { name: 'checkmark-circle', tone: 'success' },
  error: { name: 'alert-circle', tone: 'danger' },
  info: { name: 'notifications', tone: 'info' }
} as const

/** Taps pass through it to the screen beneath, except on its action. */
function NoticeCard({ kind, title, body, action }: Notice): ReactElement {
  const act = (): void => {
    toast.hide()
    action?.onPress()
  }
  return (
    <View
      pointerEvents="box-none"
      className="w-[92%] max-w-[520px] flex-row items-center gap-1 pr-2">
      <View
        pointerEvents="none"
        className="absolute inset-0 rounded-[20px] bg-white"
        style={{ boxShadow: shadows.floating }}
      />
      <View
        pointerEvents="none"
        role={kind === 'error' ? 'alert' : 'status'}
        aria-live="polite"
        className="flex-1 flex-row items-center gap-3 p-3">
        <IconTile {...looks[kind]} size={36} />
        <View className="flex-1">
          <Text variant="label">{title}</Text>
          {!!body && (
            <Text variant="detail" numberOfLines={3}>
              {body}
            </Text>
          )}
        </View>
      </View>
      {action && (
        <Button small variant="link" label={action.label} onPress={act} className="max-w-24" />
      )}
    </View>
  )
}

const config: ToastConfig = {
  notice: ({ isVisible, props }) => (isVisible ? <NoticeCard {...(props as Notice)} /> : null)
}

export function ToastHost(): ReactElement {
  useEffect(() => toast.handOver, [])
  return <Toast config={config} type="notice" topOffset={useSafeAreaInsets().top + 12} />
}
