import { type ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { ChoiceChips } from '@/components/common/Chip'
import { Text } from '@/components/common/Text'
import {
  alertChoices,
  MAX_TEXTS_A_DAY,
  QUIET_HOURS,
  TOO_NEAR_TO_WAIT,
  UNREAD_FOR,
  type AlertChoice as Choice,
  type AlertSettings
} from '@/contract/alerts'
import { formatPhone } from '@/contract/contacts'
import { formatInIndia, HOUR, instantAt, MINUTE } from '@/contract/time'
import { useMe } from '@/hooks/common/useMe'
import { useOnline } from '@/hooks/common/useOnline'
import { useChooseAlertChannelMutation } from '@/lib/api/notifications'
import { announceFailure } from '@/lib/failures'
import { openLink } from '@/lib/navigation'

const LABELS: Record<Choice, string> = { sms: 'Text me', email: 'E-mail me', off: 'App only' }

const WHEN = `when news of a visit or repair stays unread for ${UNREAD_FOR / MINUTE} minutes`
const hourOf = (time: string): string => formatInIndia(instantAt('2027-01-01', time), 'h a')
const AT_NIGHT = `From ${hourOf(QUIET_HOURS.from)} to ${hourOf(QUIET_HOURS.until)} it waits, unless it is about the next ${TOO_NEAR_TO_WAIT / HOUR} hours.`

interface Props {
  settings: AlertSettings
  isRefreshing: boolean
}

export function AlertChoice({ settings, isRefreshing }: Props): ReactElement {
  const { channel, available, sendsTexts } = settings
  const { role, phone, email } = useMe()
  const isOnline = useOnline()
  const [choose, { originalArgs, isLoading, isSuccess }] = useChooseAlertChannelMutation()
  const isSaving = isLoading || (isSuccess && isRefreshing)
  const shown = isSaving && originalArgs ? originalArgs.channel : channel

  function change(choice: Choice): void {
    choose({ channel: choice })
      .unwrap()
      .catch((error: unknown) => announceFailure(error, () => change(choice)))
  }

  const explanations: Record<Choice, string> = {
    sms: `We text ${formatPhone(phone ?? '')} ${WHEN}, at most ${MAX_TEXTS_A_DAY} times a day. ${AT_NIGHT}`,
    email: `We e-mail ${email} ${WHEN}. ${AT_NIGHT}`,
    off: 'You will see news of visits and repairs only in the app.'
  }
  const emergencyBy = available.includes('sms') ? 'texted' : 'e-mailed'

  return (
    <>
      {available.length > 0 && (
        <ChoiceChips
          label="Unread news"
          value={shown}
          onChange={change}
          options={alertChoices
            .filter((value) => value === 'off' || available.includes(value))
            .map((value) => ({ value, label: LABELS[value], disabled: !isOnline }))}
        />
      )}
      <Text variant="detail">{explanations[shown]}</Text>
      {role !== 'tenant' && available.length > 0 && (
        <Text variant="detail">
          An emergency that needs you is always {emergencyBy}, at any hour.
        </Text>
      )}
      {!sendsTexts && (
        <Text variant="detail">This service does not send texts, apart from sign-in codes.</Text>
      )}
      {!email && (
        <Button
          variant="soft"
          icon="mail-outline"
          label="Add an e-mail"
          onPress={() => openLink('/profile/email')}
        />
      )}
    </>
  )
}
