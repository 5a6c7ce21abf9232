import compact from 'lodash/compact'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { Icon, type IconName } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import type { PostedNotice } from '@/contract/building-notices'
import type { Site } from '@/contract/tickets/records'
import { ticketLink } from '@/contract/tickets/wording'
import { useReadNoticesAbout } from '@/hooks/account/useReadNoticesAbout'
import { useScreenLinks } from '@/hooks/common/useScreenLinks'
import { useSayMeTooMutation } from '@/lib/api/tickets'
import { untilPhrase, writtenPhrase } from '@/lib/building-notices/wording'
import { formatMoment } from '@/lib/tickets/phrases'
import { toast } from '@/lib/toast'

interface LineProps {
  /** The building's title, for someone with several homes. */
  place?: string
  now: number
  isClipped: boolean
}

interface WordsProps extends Pick<LineProps, 'isClipped'> {
  icon: IconName
  text: string
  details: (string | false | null | undefined)[]
  children?: ReactNode
}

function Line({ icon, text, details, isClipped, children }: WordsProps): ReactElement {
  const detail = compact(details).join(' · ')
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1 flex-row gap-2">
        <View className="h-5 justify-center">
          <Icon name={icon} size={18} color="info" />
        </View>
        <View className="flex-1">
          <Text numberOfLines={isClipped ? 2 : undefined} className="text-sm font-medium">
            {isClipped ? text.replace(/\s+/g, ' ') : text}
          </Text>
          {!!detail && (
            <Text variant="caption" numberOfLines={isClipped ? 1 : undefined}>
              {detail}
            </Text>
          )}
        </View>
      </View>
      {children}
    </View>
  )
}

function MarkedRead({ id }: { id: string }): null {
  useReadNoticesAbout(id)
  return null
}

export function NoticeLine({
  notice,
  place,
  now,
  isClipped
}: LineProps & { notice: PostedNotice }): ReactElement {
  const dates = isClipped ? [] : [writtenPhrase(notice, now), untilPhrase(notice.until, now)]
  return (
    <Line
      icon="megaphone-outline"
      text={notice.text}
      details={[place, ...dates]}
      isClipped={isClipped}>
      {!isClipped && <MarkedRead id={notice.id} />}
    </Line>
  )
}

interface FaultProps extends LineProps {
  fault: Site['commonFaults'][number]
  /** The ticket opens in this screen's place. */
  replaces: boolean
}

/** Saves a resident from reporting what the team already knows. */
export function FaultLine({ fault, place, now, isClipped, replaces }: FaultProps): ReactElement {
  const { id, title, repairAt, myTicketId } = fault
  const [sayMeToo] = useSayMeTooMutation()
  const open = useScreenLinks()[replaces ? 'replaceLink' : 'openLink']
  const label = myTicketId ? 'Following' : 'Me too'

  async function join(): Promise<void> {
    const mine = await sayMeToo({ id }).unwrap()
    toast.success('You will hear of every step')
    open(ticketLink(mine.id))
  }

  const repair = repairAt ? `Repair: ${formatMoment(repairAt, now)}` : 'Already reported'
  return (
    <Line icon="construct-outline" text={title} details={[place, repair]} isClipped={isClipped}>
      <Button
        small
        needsNetwork={!myTicketId}
        variant="outline"
        label={label}
        spokenLabel={`${label}: ${title}`}
        onPress={() => (myTicketId ? open(ticketLink(myTicketId)) : join())}
      />
    </Line>
  )
}
