import noop from 'lodash/noop'
import { useEffect, useMemo, useState, useSyncExternalStore, type ReactElement } from 'react'
import { Platform } from 'react-native'
import { Provider } from 'react-redux'

import { Button } from '@/components/common/Button'
import { EmptyState, ErrorState } from '@/components/common/EmptyState'
import { Screen } from '@/components/common/Screen'
import { Skeleton } from '@/components/common/Skeleton'
import { SECOND } from '@/contract/time'
import { useAppSelector } from '@/hooks/common/useAppSelector'
import { LinkContext } from '@/hooks/common/useLink'
import { api, everythingChanged } from '@/lib/api/base'
import { putInFront } from '@/lib/links/front'
import { createLinkSession, type LinkSession } from '@/lib/links/session'
import { isInFront } from '@/lib/liveUpdates'
import { leaveRecordLink } from '@/lib/navigation'
import { isOnline, onlineChanged } from '@/lib/offline/connectivity'
import { onWaking } from '@/lib/waking'

import type { StackScreen } from './areas/types'
import { LinkNavigator } from './navigation/LinkNavigator'

/** A link has no socket, so asking is its only way to hear. */
const REREAD_EVERY = 20 * SECOND

function keepReading({ store, open, read }: LinkSession): () => void {
  function reread(): void {
    if (read().opened) store.dispatch(everythingChanged())
    else if (!read().hasEnded) open().catch(noop)
  }
  reread()
  const timer = setInterval(() => isOnline() && isInFront() && reread(), REREAD_EVERY)
  const listeners = [onWaking(reread), onlineChanged.listen((online) => online && reread())]
  return () => {
    clearInterval(timer)
    listeners.forEach((stop) => stop())
    store.dispatch(api.util.resetApiState())
  }
}

interface Props {
  token: string
  /** All of the app's. Each says which links it serves. */
  screens: StackScreen[]
}

/** Shows the record that a link opens, under the link's own credentials, cache and drafts. */
export function LinkShell({ token, screens }: Props): ReactElement {
  const [session] = useState(() => createLinkSession(token))
  const { opened, hasEnded, error } = useSyncExternalStore(session.changed.listen, session.read)
  useEffect(() => {
    putInFront(token, session)
    return keepReading(session)
  }, [token, session])

  const { userId, user } = useAppSelector((state) => state.session)
  const isSeenByTeam = !!user && opened?.user.ownerId === (user.ownerId ?? user.id)
  const canLeave = !!userId || Platform.OS !== 'web'
  const { kind, subjectId } = opened ?? {}
  const link = useMemo(
    () => kind && subjectId && { kind, subjectId, token, isSeenByTeam },
    [kind, subjectId, token, isSeenByTeam]
  )

  if (link) {
    return (
      <Provider store={session.store}>
        <LinkContext value={link}>
          <LinkNavigator link={link} screens={screens} canLeave={canLeave} />
        </LinkContext>
      </Provider>
    )
  }
  return (
    <Screen>
      {hasEnded ? (
        <EmptyState
          icon="unlink-outline"
          title="This link no longer works"
          message="Ask the person who sent it for a new one."
          action={
            canLeave ? { label: 'Close', variant: 'outline', onPress: leaveRecordLink } : undefined
          }
        />
      ) : error ? (
        <ErrorState error={error} onRetry={() => session.open().catch(noop)} />
      ) : (
        <Skeleton />
      )}
      {!hasEnded && !!error && canLeave && (
        <Button variant="link" label="Close" onPress={leaveRecordLink} />
      )}
    </Screen>
  )
}
