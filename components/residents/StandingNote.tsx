import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import type { Resident } from '@/contract/residents'
import { useEditResidentMutation, useInviteResidentMutation } from '@/lib/api/residents'
import { shareWithResident } from '@/lib/residents/messages'
import { isStaying } from '@/lib/residents/wording'
import { toast } from '@/lib/toast'

import { NOTE_BUTTON } from './ListNotes'

interface Props {
  resident: Resident
  onCorrect: () => void
}

/** Why this resident is not fully in, and what the team can do about it. */
export function StandingNote({ resident, onCorrect }: Props): ReactElement | null {
  const { id, propertyId, name, phone, room, startDate, endDate, hasBed, declined, accepted } =
    resident
  const [edit] = useEditResidentMutation()
  const [invite] = useInviteResidentMutation()

  async function findBed(): Promise<void> {
    await edit({ id, endDate }).unwrap()
    toast.success(`${name} has a bed`)
  }

  async function askAgain(): Promise<void> {
    await invite({ propertyId, name, phone: phone ?? '', room, startDate, endDate }).unwrap()
    toast.success(`${name} is invited again`)
  }

  if (!isStaying(resident)) return <Callout tone="neutral" message="This stay has ended." />
  if (!hasBed) {
    return (
      <Callout
        tone="warning"
        title="No bed"
        message="Every bed was taken on these dates. End another stay, add a bed to the listing, or change the dates.">
        <Button {...NOTE_BUTTON} needsNetwork label="Look for a bed again" onPress={findBed} />
      </Callout>
    )
  }
  if (declined) {
    return (
      <Callout
        tone="warning"
        title="Check the number"
        message="Whoever holds it says that they do not live here. The bed is kept until you correct the number or end the stay.">
        <Button {...NOTE_BUTTON} label="Correct the number" onPress={onCorrect} />
        {!!phone && (
          <Button
            {...NOTE_BUTTON}
            needsNetwork
            label="It is right: invite again"
            onPress={askAgain}
            className="-mb-2 -ml-2 self-start"
          />
        )}
      </Callout>
    )
  }
  if (accepted) return null
  return (
    <Callout
      title="Not joined yet"
      message="Their bed is kept. They can report repairs once they sign in with this number.">
      <Button
        {...NOTE_BUTTON}
        icon="share-outline"
        label="Send a message"
        onPress={() => shareWithResident(resident)}
      />
    </Callout>
  )
}
