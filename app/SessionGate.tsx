import { memo, useEffect, type ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { Waiting } from '@/components/common/QueryState'
import { Screen } from '@/components/common/Screen'
import { positionOf } from '@/contract/rights'
import { useAppSelector } from '@/hooks/common/useAppSelector'
import { useMeQuery } from '@/lib/api/account'
import { followChanges } from '@/lib/liveUpdates'
import { signOut } from '@/lib/session/lifecycle'

import { SignInScreen } from './(auth)/SignInScreen'
import { lazyScreen } from './lazyScreen'
import { Navigator } from './navigation/Navigator'

const OnboardingScreen = lazyScreen('OnboardingScreen')
const ProvePhoneScreen = lazyScreen('ProvePhoneScreen')

// Reading the account again must not render every open screen again.
const Screens = memo(Navigator)

function SignedIn(): ReactElement {
  const user = useAppSelector((state) => state.session.user)
  const me = useMeQuery()
  useEffect(() => followChanges(), [])

  if (!user) {
    return (
      <Screen footer={<Button variant="link" label="Sign out" onPress={signOut} />}>
        <Waiting query={me} />
      </Screen>
    )
  }
  const position = positionOf(user)
  if (!position) return <OnboardingScreen />
  if (!user.phone) return <ProvePhoneScreen />
  return <Screens key={user.role} position={position} />
}

/** Shows sign-in, onboarding or the person's tabs, whichever the account is ready for. */
export function SessionGate(): ReactElement {
  const userId = useAppSelector((state) => state.session.userId)
  return userId ? <SignedIn key={userId} /> : <SignInScreen />
}
