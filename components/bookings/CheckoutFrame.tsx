import { useRef, type ReactElement } from 'react'
import { View } from 'react-native'
import { WebView } from 'react-native-webview'

import { EmptyState } from '@/components/common/EmptyState'
import { CHECKOUT_FINISHED } from '@/contract/bookings/payments'
import { followInSheet } from '@/lib/bookings/paymentLinks'

interface Props {
  url: string
  onFinished: () => void
}

export function CheckoutFrame({ url, onFinished }: Props): ReactElement {
  const page = useRef<WebView>(null)
  return (
    <WebView
      ref={page}
      testID="checkout"
      source={{ uri: url }}
      // Any narrower, and the WebView would decide on app links before `followInSheet` is asked.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={followInSheet}
      setSupportMultipleWindows={false}
      onMessage={({ nativeEvent }) => nativeEvent.data === CHECKOUT_FINISHED && onFinished()}
      startInLoadingState
      renderError={() => (
        <View className="absolute inset-0 bg-white">
          <EmptyState
            icon="cloud-offline-outline"
            title="The payment page did not load"
            message="Check your connection."
            action={{ label: 'Retry', variant: 'outline', onPress: () => page.current?.reload() }}
          />
        </View>
      )}
    />
  )
}
