import type { ReactElement } from 'react'
import { View } from 'react-native'

import { AddContact } from '@/components/account/AddContact'
import { ContactProof } from '@/components/account/ContactProof'
import { HaveTheApp } from '@/components/account/HaveTheApp'
import { Button } from '@/components/common/Button'
import { OfflineNote } from '@/components/common/Callout'
import { QueryState } from '@/components/common/QueryState'
import { Screen } from '@/components/common/Screen'
import { Text } from '@/components/common/Text'
import { pathOfToken } from '@/contract/links'
import { useAppSelector } from '@/hooks/common/useAppSelector'
import { useRetryOnReconnect } from '@/hooks/common/useRetryOnReconnect'
import { useBuildingQuery, useStandingQuery } from '@/lib/api/joining'
import { requestSignInCode, signIn, signOut } from '@/lib/session/lifecycle'

import { BuildingHeading } from './BuildingHeading'
import { NextStep } from './NextStep'

const INVITATION =
  'Do you live here? Confirm your phone number to report problems, follow repairs and read notices.'

const LINK_ENDED = {
  icon: 'link-outline',
  title: 'This link no longer works',
  message: 'Ask the owner or manager of your building for the new one.'
} as const

function OwnStanding({ token }: { token: string }): ReactElement {
  const query = useStandingQuery({ token })
  return (
    <QueryState query={query} gone={{ ...LINK_ENDED, action: undefined }}>
      {(mine) => <NextStep token={token} mine={mine} />}
    </QueryState>
  )
}

function Steps({ token }: { token: string }): ReactElement {
  const user = useAppSelector((state) => state.session.user)
  if (user?.phone) {
    return (
      <>
        <OwnStanding token={token} />
        {!user.role && <Button small variant="link" label="Use another number" onPress={signOut} />}
      </>
    )
  }
  return (
    <>
      <Text className="text-muted">{INVITATION}</Text>
      {user ? (
        <AddContact kind="phone" given={user.unprovenPhone} />
      ) : (
        <ContactProof kind="phone" request={requestSignInCode} verify={signIn}>
          <HaveTheApp path={pathOfToken('building', token)} />
        </ContactProof>
      )}
    </>
  )
}

export interface JoinBuildingProps {
  token: string
  onLeave: () => void
}

/** What a building's link opens, for anyone: signed out, half set up, or signed in. */
export function JoinBuilding({ token, onLeave }: JoinBuildingProps): ReactElement {
  const query = useBuildingQuery({ token })
  useRetryOnReconnect(query)

  return (
    <Screen title="Join your building" onBack={onLeave} className="px-5">
      <QueryState
        query={query}
        gone={{ ...LINK_ENDED, action: { label: 'Close', variant: 'outline', onPress: onLeave } }}>
        {(building) => (
          <View className="gap-4">
            <BuildingHeading building={building} />
            <OfflineNote reason="Reconnect to join." />
            <Steps token={token} />
          </View>
        )}
      </QueryState>
    </Screen>
  )
}
