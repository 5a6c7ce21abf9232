import { useWatch } from 'react-hook-form'

import { newTicket, type TypedTicket } from '@/contract/tickets/inputs'
import type { Site } from '@/contract/tickets/records'
import { MAX_TICKET_PHOTOS } from '@/contract/tickets/rules'
import { ticketLink } from '@/contract/tickets/wording'
import { useApiForm, type ApiForm } from '@/hooks/common/useApiForm'
import { useParams } from '@/hooks/common/useParams'
import { usePhotoDraft, type PhotoDraft } from '@/hooks/common/usePhotoDraft'
import { useScreenLinks } from '@/hooks/common/useScreenLinks'
import { useCreateTicketMutation } from '@/lib/api/tickets'
import { photoDraftKey } from '@/lib/photos/photoDraft'
import { toast } from '@/lib/toast'

const DRAFT = 'ticket:new'

export interface NewTicket {
  form: ApiForm<TypedTicket>
  photos: PhotoDraft
  draftKeys: string[]
  /** Missing until one is chosen, and when a draft names a home that its author has left. */
  site: Site | undefined
  chooseSite: (id: string) => void
  discard: () => void
}

/** The state of the resident's report and of the team's new ticket. */
export function useNewTicket(sites: Site[], outcome: 'sent' | 'created'): NewTicket {
  const photos = usePhotoDraft(DRAFT, { max: MAX_TICKET_PHOTOS })
  const [create] = useCreateTicketMutation()
  const { replaceLink } = useScreenLinks()
  const linkedId = useParams<{ propertyId?: string }>().propertyId
  const siteOf = (id?: string): Site | undefined => sites.find((site) => site.id === id)
  const opensOn = sites.length === 1 ? sites[0] : siteOf(linkedId)

  const form = useApiForm<TypedTicket>({
    schema: newTicket,
    defaultValues: {
      propertyId: opensOn?.id ?? '',
      description: '',
      room: opensOn?.room ?? '',
      urgency: 'normal',
      entryPermission: 'call_first',
      entryHours: null
    },
    draftKey: DRAFT,
    async onSubmit(values): Promise<void> {
      const ticket = await create({ ...values, photos: await photos.upload() }).unwrap()
      photos.clearSent()
      toast.success(`Ticket #${ticket.number} ${outcome}`)
      replaceLink(ticketLink(ticket.id))
    }
  })

  return {
    form,
    photos,
    draftKeys: [DRAFT, photoDraftKey(DRAFT)],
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
