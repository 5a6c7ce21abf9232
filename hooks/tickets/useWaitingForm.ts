import omit from 'lodash/omit'
import xor from 'lodash/xor'

import { NOBODY_CHOSEN } from '@/contract/tickets/inputs'
import type { Ticket } from '@/contract/tickets/records'
import { awaitedAmong } from '@/contract/tickets/rules'
import type { WaitingOn } from '@/contract/tickets/terms'
import { dayOf } from '@/contract/time'
import { isBlank } from '@/contract/typed'
import { useDraft } from '@/hooks/common/useDraft'
import { useNow } from '@/hooks/common/useNow'
import { useRefusalInView } from '@/hooks/common/useRefusalInView'
import { useSetTicketWaitingMutation } from '@/lib/api/tickets'
import { readDraft } from '@/lib/offline/drafts'

import { useEdits } from './useEdits'

interface Values {
  waitingOn: WaitingOn
  waitingUntil: string | null
  reportIds: string[]
  note: string
}

interface WaitingForm {
  values: Values
  edit: (changes: Partial<Values>) => void
  draftKey: string
  discard: () => void
  error: string | undefined
  save: () => unknown
  /** Absent unless the form shows the ticket's current wait, whose readers get the note. Only an answer ends a quote's. */
  end: (() => unknown) | undefined
}

export function useWaitingForm(ticket: Ticket, sheet: Parameters<typeof useEdits>[1]): WaitingForm {
  const { id, waitingUntil: until } = ticket
  const today = dayOf(useNow())
  const [setWaiting] = useSetTicketWaitingMutation()
  const showRefusal = useRefusalInView()
  const draftKey = `ticket-hold-up:${id}`
  const [draft, keepDraft, dropDraft] = useDraft<Partial<Values>>(draftKey, {})
  const awaited = awaitedAmong(ticket.reports)
  const edits = useEdits<Values & { wasRefused: boolean }>(
    {
      waitingOn: ticket.waitingOn ?? 'part',
      waitingUntil: until && until >= today ? until : null,
      reportIds: awaited,
      note: '',
      wasRefused: false,
      ...draft
    },
    sheet
  )
  const { waitingOn, waitingUntil, note, wasRefused } = edits.values
  const inGroup = ticket.reports?.map((report) => report.id) ?? []
  const reportIds = inGroup.filter(
    (each) => inGroup.length === 1 || edits.values.reportIds.includes(each)
  )
  const values = { waitingOn, waitingUntil, reportIds, note }
  const namesResidents = waitingOn === 'tenant' && inGroup.length > 0
  const lacksResident = namesResidents && reportIds.length === 0

  /** Words are kept with whom they were for, so that they never come back for other readers. */
  function edit(changes: Partial<Values>): void {
    const next = omit({ ...values, ...changes }, 'waitingUntil')
    edits.edit({ ...draft, ...changes })
    if (isBlank(next.note)) dropDraft()
    else keepDraft(next)
  }

  async function send(change: Omit<Parameters<typeof setWaiting>[0], 'id'>): Promise<void> {
    await edits.save(setWaiting({ id, note, ...change }))
    // The answer can come late, after something new has been written.
    if (readDraft<Values>(draftKey)?.note === note) dropDraft()
  }

  function save(): unknown {
    if (!lacksResident)
      return send({ waitingOn, waitingUntil, ...(namesResidents && { reportIds }) })
    edits.edit({ wasRefused: true })
    showRefusal(NOBODY_CHOSEN)
  }

  const showsCurrentWait =
    waitingOn === ticket.waitingOn && !(namesResidents && xor(awaited, reportIds).length)
  const waitsForQuote = !!ticket.waitingQuoteId && ticket.waitingOn === 'owner'
  return {
    values,
    edit,
    draftKey,
    discard() {
      dropDraft()
      edits.undo()
    },
    error: wasRefused && lacksResident ? NOBODY_CHOSEN : undefined,
    save,
    end: showsCurrentWait && !waitsForQuote ? () => send({ waitingOn: null }) : undefined
  }
}
