import * as SplashScreen from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { useEffect, useState, type ReactElement } from 'react'
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary'
import { KeyboardAvoidingView, View } from 'react-native'
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context'
import { Provider } from 'react-redux'

import { EmptyState } from '@/components/common/EmptyState'
import { GestureRoot } from '@/components/common/GestureRoot'
import { DemoMarker, OfflineBanner } from '@/components/common/StatusStrips'
import { ToastHost } from '@/components/common/ToastHost'
import { reportCrash, startCrashReports } from '@/lib/device/crashReports'
import { forgetAddress } from '@/lib/device/incomingLinks'
import { requestFirstListings } from '@/lib/listings/firstPage'
import { startSession } from '@/lib/session/lifecycle'
import { store } from '@/lib/store'

import { SessionGate } from './SessionGate'

void SplashScreen.preventAutoHideAsync()
export const sessionStarted = startSession().then(requestFirstListings).catch(reportCrash)
// Bugsnag uses NetInfo, which would probe Google if the session had not set it up first.
startCrashReports()

const Crashed = ({ resetErrorBoundary }: FallbackProps): ReactElement => (
  <EmptyState
    icon="bandage-outline"
    title="Something went wrong"
    message="Your drafts are safe."
    action={{ label: 'Start again', onPress: () => resetErrorBoundary() }}
  />
)

export function App(): ReactElement {
  const [ready, setReady] = useState(false)
  useEffect(() => {
    void sessionStarted.then(() => {
      setReady(true)
      SplashScreen.hide()
    })
  }, [])

  return (
    <Provider store={store}>
      <GestureRoot style={{ flex: 1 }}>
        <SafeAreaProvider>
          <StatusBar style="dark" />
          {/* One for every screen: it starts at the window's top, so it needs no offset. */}
          <KeyboardAvoidingView behavior="padding" className="flex-1 bg-white">
            <SafeAreaView edges={['top', 'left', 'right']} style={{ flex: 1 }}>
              <View role="main" className="w-full max-w-[560px] flex-1 self-center">
                <DemoMarker />
                <OfflineBanner />
                <ErrorBoundary
                  FallbackComponent={Crashed}
                  onError={reportCrash}
                  onReset={forgetAddress}>
                  {ready && <SessionGate />}
                </ErrorBoundary>
              </View>
            </SafeAreaView>
          </KeyboardAvoidingView>
          <ToastHost />
        </SafeAreaProvider>
      </GestureRoot>
    </Provider>
  )
}
