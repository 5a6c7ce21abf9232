import { useEffect, useEffectEvent, type ReactElement } from 'react'

import { ErrorState } from '@/components/common/EmptyState'
import { Screen } from '@/components/common/Screen'
import { Skeleton } from '@/components/common/Skeleton'
import type { SharedListing } from '@/contract/sharing'
import { getOwnPlans, visitPath, type Plans } from '@/contract/visits'
import { useMe } from '@/hooks/common/useMe'
import { useRetryOnReconnect } from '@/hooks/common/useRetryOnReconnect'
import { useScreenLinks } from '@/hooks/common/useScreenLinks'
import { forgetWish } from '@/hooks/sharing/useVisitWish'
import { noteDraftKey } from '@/hooks/visits/useVisitRequest'
import { call } from '@/lib/api/call'
import { isApiError, isTemporary } from '@/lib/api/errors'
import { useRequestVisitMutation } from '@/lib/api/visits'
import { saveDraft } from '@/lib/offline/drafts'
import type { VisitWish } from '@/lib/session/slice'
import { toast } from '@/lib/toast'

/** The picker explains these itself. */
const SHOWN_BY_PICKER = /^(slot_|already_requested|unavailable)/

/** They are optional, so a request goes without them if they cannot be read. */
const rememberedPlans = (): Promise<Plans | undefined> =>
  call(getOwnPlans, undefined).then(
    ({ plans }) => plans ?? undefined,
    () => undefined
  )

interface Props {
  shared: SharedListing
  wish: VisitWish
  start: string
}

/** Sends the request that was put together before sign-in, or else hands it to the picker. */
export function SendWish({ shared: { listing, source }, wish, start }: Props): ReactElement {
  const me = useMe()
  const [request, { error, isError }] = useRequestVisitMutation()
  const { replaceLink } = useScreenLinks()
  const isVideo = wish.isVideo || undefined

  function moveOn(link: string): void {
    replaceLink(link)
    forgetWish()
  }

  function openPicker(): void {
    if (wish.plans) saveDraft(noteDraftKey(listing.id), { plans: wish.plans })
    moveOn(
      `/properties/${listing.id}/visit?start=${encodeURIComponent(start)}${isVideo ? '&by=video' : ''}`
    )
  }

  async function send(): Promise<void> {
    // Only whoever asked for the code has agreed to send it.
    if (wish.phone !== me.phone) return openPicker()
    const plans = wish.plans ?? (await rememberedPlans())
    const sent = await request({ propertyId: listing.id, slotStart: start, plans, isVideo, source })
    if (sent.data) return moveOn(visitPath(sent.data.id))
    if (isTemporary(sent.error) || !isApiError(sent.error)) return
    if (!SHOWN_BY_PICKER.test(sent.error.code)) toast.error(sent.error.message)
    openPicker()
  }

  const sendUnasked = useEffectEvent(send)
  useEffect(() => void sendUnasked(), [])
  useRetryOnReconnect({ isError, refetch: send })

  return (
    <Screen title="Sending your request">
      {isTemporary(error) ? <ErrorState error={error} onRetry={send} /> : <Skeleton />}
    </Screen>
  )
}
