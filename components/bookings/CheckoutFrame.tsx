import { useRef, useState, type ReactElement } from 'react'
import { WebView } from 'react-native-webview'

import { EmptyState } from '@/components/common/EmptyState'
import { CHECKOUT_FINISHED } from '@/contract/bookings/payments'
import { followInSheet } from '@/lib/bookings/paymentLinks'

interface Props {
  url: string
  onFinished: () => void
}

const NOTICES = {
  unreachable: {
    icon: 'cloud-offline-outline',
    title: 'The payment page did not load',
    message: 'Check your connection.',
    label: 'Retry'
  },
  // Money may be on its way, so the page does not come back unasked, inviting a second payment.
  interrupted: {
    icon: 'hourglass-outline',
    title: 'Waiting for your payment',
    message: 'If you have paid, this closes by itself shortly. If not, open the page again.',
    label: 'Open the payment page'
  }
} as const

export function CheckoutFrame({ url, onFinished }: Props): ReactElement {
  const [trouble, setTrouble] = useState<keyof typeof NOTICES>()
  const hasHandedOver = useRef(false)
  const interrupt = (): void => setTrouble('interrupted')

  if (trouble) {
    const { label, ...notice } = NOTICES[trouble]
    const action = { label, variant: 'outline', onPress: () => setTrouble(undefined) } as const
    return <EmptyState {...notice} action={action} />
  }
  return (
    <WebView
      testID="checkout"
      source={{ uri: url }}
      // Any narrower, and the WebView would decide on app links before `followInSheet` is asked.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={(request) => {
        const loads = followInSheet(request)
        if (!loads) hasHandedOver.current = true
        return loads
      }}
      setSupportMultipleWindows={false}
      onMessage={({ nativeEvent }) => nativeEvent.data === CHECKOUT_FINISHED && onFinished()}
      startInLoadingState
      // Android waits only 250 ms for that answer. After it, the UPI app still opens, but the
      // WebView also tries the link as a page, and fails.
      onError={() => setTrouble(hasHandedOver.current ? 'interrupted' : 'unreachable')}
      // Either system may end the page to free memory while the UPI app is in front.
      onRenderProcessGone={interrupt}
      onContentProcessDidTerminate={interrupt}
    />
  )
}
