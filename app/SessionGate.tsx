import { memo, useEffect, useSyncExternalStore, type ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { Waiting } from '@/components/common/QueryState'
import { Screen } from '@/components/common/Screen'
import { listingTokenInPath, tokenInPath } from '@/contract/links'
import { positionOf } from '@/contract/rights'
import { useAppSelector } from '@/hooks/common/useAppSelector'
import { useMeQuery } from '@/lib/api/account'
import { forgetAddress } from '@/lib/device/incomingLinks'
import { followChanges } from '@/lib/liveUpdates'
import {
  dropWaitingLink,
  readRecordLink,
  readWaitingLink,
  recordLinkChanged,
  waitingLinkChanged
} from '@/lib/navigation'
import { signOut } from '@/lib/session/lifecycle'

import { SignInScreen } from './(auth)/SignInScreen'
import { lazyScreen } from './lazyScreen'
import { allScreens } from './navigation/links'
import { Navigator } from './navigation/Navigator'

const JoinBuilding = lazyScreen('JoinBuilding')
const LinkShell = lazyScreen('LinkShell')
const OnboardingScreen = lazyScreen('OnboardingScreen')
const ProvePhoneScreen = lazyScreen('ProvePhoneScreen')
const SharedListing = lazyScreen('SharedListing')

// Reading the account again must not render every open screen again.
const Screens = memo(Navigator)

function leaveLink(): void {
  forgetAddress()
  dropWaitingLink()
}

/** A building's or a listing's link takes the place of each step on the way in, since it asks for less. */
function WayIn({ children }: { children: ReactElement }): ReactElement {
  const link = useSyncExternalStore(waitingLinkChanged.listen, readWaitingLink)
  const building = link && tokenInPath('building', link)
  const listing = link && listingTokenInPath(link)
  if (building) return <JoinBuilding token={building} onLeave={leaveLink} />
  return listing ? <SharedListing key={listing} token={listing} onLeave={leaveLink} /> : children
}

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
  if (position && user.phone) return <Screens key={user.role} position={position} />
  return <WayIn>{position ? <ProvePhoneScreen /> : <OnboardingScreen />}</WayIn>
}

/** Shows a record's link, or else sign-in, onboarding or tabs, whichever the account is ready for. */
export function SessionGate(): ReactElement {
  const userId = useAppSelector((state) => state.session.userId)
  const token = useSyncExternalStore(recordLinkChanged.listen, readRecordLink)
  if (token) return <LinkShell key={token} token={token} screens={allScreens} />
  return userId ? (
    <SignedIn key={userId} />
  ) : (
    <WayIn>
      <SignInScreen />
    </WayIn>
  )
}
