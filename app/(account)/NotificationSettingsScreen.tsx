import { useState, type ReactElement } from 'react'

import { AlertChoice } from '@/components/account/AlertChoice'
import { notificationKinds } from '@/components/account/notificationKinds'
import { OfflineNote } from '@/components/common/Callout'
import { QueryState } from '@/components/common/QueryState'
import { Rows, SwitchRow } from '@/components/common/Row'
import { Screen } from '@/components/common/Screen'
import { Section } from '@/components/common/Section'
import { Text } from '@/components/common/Text'
import type { NotificationSettings } from '@/contract/notifications'
import { positionOf, type Position } from '@/contract/rights'
import { useMe } from '@/hooks/common/useMe'
import { useOnline } from '@/hooks/common/useOnline'
import { useUpdateMeMutation } from '@/lib/api/account'
import { useAlertSettingsQuery } from '@/lib/api/notifications'
import { announceFailure } from '@/lib/failures'

interface Setting {
  category: keyof NotificationSettings
  label: string
  detail: string
}

const SETTINGS: Setting[] = [
  { category: 'tickets', label: 'Maintenance', detail: 'Tickets, notes and building notices' },
  { category: 'visits', label: 'Visits', detail: 'Requests, answers and reminders' },
  { category: 'bookings', label: 'Bookings', detail: 'Payments, cancellations and refunds' },
  { category: 'chat', label: 'Chats', detail: 'New messages' }
]

/** The only categories that staff hear of. */
const AT_WORK: Partial<Record<Position, Setting['category'][]>> = {
  staff: ['tickets'],
  manager: ['tickets', 'visits']
}

function SettingSwitch({ category, label, detail }: Setting): ReactElement {
  const saved = useMe().notificationSettings[category]
  const [updateMe] = useUpdateMeMutation()
  const [saving, setSaving] = useState<boolean>()

  function change(wanted: boolean): void {
    setSaving(wanted)
    updateMe({ notificationSettings: { [category]: wanted } })
      .unwrap()
      .catch((error: unknown) => announceFailure(error, () => change(wanted)))
      .finally(() => setSaving(undefined))
  }

  return (
    <SwitchRow
      label={label}
      detail={detail}
      icon={notificationKinds[category].icon}
      value={saving ?? saved}
      disabled={!useOnline()}
      onChange={change}
    />
  )
}

export default function NotificationSettingsScreen(): ReactElement {
  const position = positionOf(useMe())
  const heard = position && AT_WORK[position]
  const alerts = useAlertSettingsQuery()
  return (
    <Screen title="Notification settings">
      <OfflineNote reason="Reconnect to change these." />
      <Rows>
        {SETTINGS.filter(({ category }) => heard?.includes(category) ?? true).map((setting) => (
          <SettingSwitch key={setting.category} {...setting} />
        ))}
      </Rows>
      <Text variant="detail">
        What you switch off still reaches your notification list, without an alert, a text or an
        e-mail.
      </Text>
      <Section ruled title="If you miss something">
        <QueryState query={alerts} skeleton="rows">
          {(settings) => <AlertChoice settings={settings} isRefreshing={alerts.isFetching} />}
        </QueryState>
      </Section>
    </Screen>
  )
}
