import { useEffect, useEffectEvent, useState } from 'react'

import type { SharedListing } from '@/contract/sharing'
import {
  plans as plansSchema,
  timeRequest,
  visitPath,
  type Appointment,
  type Plans
} from '@/contract/visits'
import { useApiForm, type ApiForm } from '@/hooks/common/useApiForm'
import { useDraft } from '@/hooks/common/useDraft'
import { useScreenLinks } from '@/hooks/common/useScreenLinks'
import { useOwnPlansQuery } from '@/lib/api/sharing'
import { useRequestVisitMutation, useRescheduleVisitMutation } from '@/lib/api/visits'
import { sourceDraftKey } from '@/lib/sharing/source'

import { useAppointments } from './useAgenda'

const typedPart = timeRequest.pick({ note: true }).extend({ plans: plansSchema.nullish() })

export const noteDraftKey = (propertyId: string): string => `visit:${propertyId}`

/** The confirmed visit, or else the waiting request, that a new time would replace. */
export const visitToMove = (here: Appointment[]): Appointment | undefined =>
  here.find(({ status }) => status === 'confirmed') ?? here[0]

interface Attempt {
  /** All that have been sent from this form. */
  times: string[]
  before: Appointment[]
}

export interface VisitRequest {
  form: ApiForm<{ note?: string | null; plans?: Plans | null }>
  /** The tenant's visits to the listing. While it is sending, as they were before. */
  here: Appointment[]
  isSending: boolean
}

/** Sends the times as a request or a move, and opens the visit as soon as it is known to exist. */
export function useVisitRequest(
  propertyId: string,
  times: string[],
  isVideo: boolean
): VisitRequest {
  const [request] = useRequestVisitMutation()
  const [reschedule] = useRescheduleVisitMutation()
  const { replaceLink } = useScreenLinks()
  const [attempt, setAttempt] = useState<Attempt>()
  const latest = useAppointments().filter((each) => each.propertyId === propertyId)
  const lastAsked = latest.find(({ status }) => status === 'pending') ?? latest[0]
  const remembered = useOwnPlansQuery().data?.plans
  const [source, , forgetSource] = useDraft<SharedListing['source'] | undefined>(
    sourceDraftKey(propertyId),
    undefined
  )

  const form = useApiForm({
    schema: typedPart,
    defaultValues: { note: lastAsked?.note ?? '', plans: remembered ?? null },
    draftKey: noteDraftKey(propertyId),
    async onSubmit({ note, plans: typed }) {
      // Null would clear what the server remembers, which may not have been read yet.
      const plans = typed ?? (remembered ? null : undefined)
      const [slotStart = '', ...backups] = times
      const moved = visitToMove(latest)
      setAttempt({ times: [...(attempt?.times ?? []), slotStart, ...backups], before: latest })
      // Left out, it is in person, or as the visit was.
      const kind = isVideo || latest.some((each) => each.isVideo) ? { isVideo } : {}
      const sent = moved
        ? reschedule({ id: moved.visitId, slotStart, backups, note, plans, ...kind })
        : request({
            propertyId,
            slotStart,
            backups,
            note: note || undefined,
            plans,
            source,
            ...kind
          })
      const { id } = await sent.unwrap()
      forgetSource()
      replaceLink(visitPath(id))
    }
  })

  // The agenda can show the request before its reply comes, or when the reply never does.
  const arrivedId = latest.find(
    ({ visitId, start }) =>
      attempt?.times.includes(start) && attempt.before.every((each) => each.visitId !== visitId)
  )?.visitId
  const openVisit = useEffectEvent((id: string) => {
    form.discard()
    replaceLink(visitPath(id))
  })
  useEffect(() => {
    if (arrivedId) openVisit(arrivedId)
  }, [arrivedId])

  const isSending = form.submitting || !!arrivedId
  return { form, isSending, here: isSending && attempt ? attempt.before : latest }
}
