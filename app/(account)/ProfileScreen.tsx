import type { ReactElement } from 'react'
import { View } from 'react-native'

import { DeleteAccountRow, SignOutOthersRow, SignOutRow } from '@/components/account/LeaveRows'
import { NameRow } from '@/components/account/NameRow'
import { roleLooks } from '@/components/account/roles'
import { Avatar } from '@/components/common/Avatar'
import { Badge } from '@/components/common/Badge'
import { Row, Rows } from '@/components/common/Row'
import { Screen } from '@/components/common/Screen'
import { Section } from '@/components/common/Section'
import { Text } from '@/components/common/Text'
import { MyPayRow } from '@/components/payables/MyPayRow'
import { describeManager } from '@/components/staff/managers'
import { PendingInvitations } from '@/components/staff/PendingInvitations'
import { TeamProfileRows } from '@/components/staff/TeamProfileRows'
import { formatPhone } from '@/contract/contacts'
import { positionOf, rightsOf } from '@/contract/rights'
import { formatInIndia } from '@/contract/time'
import { useMe } from '@/hooks/common/useMe'
import { openLink } from '@/lib/navigation'

export default function ProfileScreen(): ReactElement {
  const me = useMe()
  const { name, role, phone, email, createdAt } = me
  return (
    <Screen title="Profile" className="gap-5">
      <View className="items-center gap-2">
        <Avatar name={name} size={112} />
        <Text variant="title" className="text-center text-2xl">
          {name}
        </Text>
        {role && (
          <Badge
            icon="shield-checkmark"
            label={
              positionOf(me) === 'manager'
                ? describeManager(me)
                : `${roleLooks[role].label} since ${formatInIndia(createdAt, 'MMM YYYY')}`
            }
            className="self-center"
          />
        )}
      </View>
      <PendingInvitations />
      {rightsOf(me).length > 0 && <TeamProfileRows />}
      {positionOf(me) === 'staff' && (
        <Section ruled title="Your work" className="gap-1">
          <MyPayRow />
        </Section>
      )}
      <Section ruled title="Your details" className="gap-1">
        <Rows>
          <NameRow name={name} />
          <Row
            icon="call-outline"
            title="Phone"
            detail={phone && formatPhone(phone)}
            onPress={() => openLink('/profile/phone')}
          />
          <Row
            icon="mail-outline"
            title="E-mail"
            detail={email ?? 'Add another way to sign in'}
            onPress={() => openLink('/profile/email')}
          />
        </Rows>
      </Section>
      <Section ruled title="Settings" className="gap-1">
        <Rows>
          <Row
            icon="notifications-outline"
            title="Notification settings"
            onPress={() => openLink('/profile/notifications')}
          />
          <SignOutRow />
          <SignOutOthersRow />
          <DeleteAccountRow />
        </Rows>
      </Section>
    </Screen>
  )
}
