import { useState } from 'react'
import { useWatch } from 'react-hook-form'

import { newTicket, type TypedTicket } from '@/contract/tickets/inputs'
import type { Site } from '@/contract/tickets/records'
import { MAX_TICKET_PHOTOS } from '@/contract/tickets/rules'
import { ticketLink } from '@/contract/tickets/wording'
import { SECOND } from '@/contract/time'
import { useApiForm, type ApiForm } from '@/hooks/common/useApiForm'
import { useParams } from '@/hooks/common/useParams'
import { usePhotoDraft, type PhotoDraft } from '@/hooks/common/usePhotoDraft'
import { useScreenLinks } from '@/hooks/common/useScreenLinks'
import { useCreateTicketMutation } from '@/lib/api/tickets'
import { saveDraft } from '@/lib/offline/drafts'
import { photoDraftKey } from '@/lib/photos/photoDraft'
import { toast } from '@/lib/toast'

import { noteDraftKey } from './useNoteDraft'

const DRAFT = 'ticket:new'
const EMERGENCY_WAITS_FOR_PHOTOS = 5 * SECOND

/** Gives null when they fail or are slow, since an emergency must go without them. */
function uploadQuickly(photos: PhotoDraft): Promise<string[] | null> {
  return new Promise((give) => {
    const timer = setTimeout(() => give(null), EMERGENCY_WAITS_FOR_PHOTOS)
    void photos
      .upload()
      .then(give, () => give(null))
      .finally(() => clearTimeout(timer))
  })
}

export interface NewTicket {
  form: ApiForm<TypedTicket>
  photos: PhotoDraft
  draftKeys: string[]
  /** Missing until one is chosen, and when a draft names a home that its author has left. */
  site: Site | undefined
  chooseSite: (id: string) => void
  discard: () => void
}

/** The resident whom a link names. Where they live follows once it is read. */
interface LinkedResident {
  id: string
  propertyId?: string
  room?: string | null
}

/** The state of the resident's report and of the team's new ticket. */
export function useNewTicket(
  sites: Site[],
  outcome: 'sent' | 'created',
  resident?: LinkedResident
): NewTicket {
  const [create] = useCreateTicketMutation()
  const { replaceLink } = useScreenLinks()
  const linkedId = useParams<{ propertyId?: string }>().propertyId
  const siteOf = (id?: string): Site | undefined => sites.find((site) => site.id === id)
  const opensOn = sites.length === 1 ? sites[0] : siteOf(resident?.propertyId ?? linkedId)
  // What was written for one resident or one of several properties must not come back under another.
  const openedFor = resident?.id ?? (sites.length > 1 && opensOn?.id)
  const [draftKey] = useState(openedFor ? `${DRAFT}:${openedFor}` : DRAFT)
  const photos = usePhotoDraft(draftKey, { max: MAX_TICKET_PHOTOS })

  const form = useApiForm<TypedTicket>({
    schema: newTicket,
    defaultValues: {
      propertyId: opensOn?.id ?? '',
      description: '',
      residentId: resident?.id ?? null,
      room: resident?.room ?? opensOn?.room ?? '',
      urgency: 'normal',
      entryPermission: 'call_first',
      entryHours: null
    },
    draftKey,
    async onSubmit(values): Promise<void> {
      const urls = await (values.urgency === 'emergency' ? uploadQuickly(photos) : photos.upload())
      // The form keeps a title that was typed before a resident was picked, out of sight.
      const title = values.residentId ? undefined : values.title
      const ticket = await create({ ...values, title, photos: urls ?? [] }).unwrap()
      const done = `Ticket #${ticket.number} ${outcome}`
      if (urls) {
        photos.clearSent()
        toast.success(done)
      } else {
        saveDraft(photoDraftKey(noteDraftKey(ticket.id)), photos.take())
        toast.info(`${done}, without its photos`, { body: 'They are kept on it, ready to send.' })
      }
      replaceLink(ticketLink(ticket.id))
    }
  })

  return {
    form,
    photos,
    draftKeys: [draftKey, photoDraftKey(draftKey)],
    site: siteOf(useWatch({ control: form.control, name: 'propertyId' })),
    chooseSite(id) {
      const room = siteOf(id)?.room
      form.setValue('propertyId', id, { shouldValidate: true })
      if (room) form.setValue('room', room)
    },
    discard() {
      form.discard()
      photos.clear()
    }
  }
}
