import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { Icon } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import type { EmergencyContact } from '@/contract/tickets/records'
import { callPhone } from '@/lib/device/otherApps'
import { safetyAdviceFor } from '@/lib/tickets/safetyAdvice'

/** India's one number for fire, ambulance and police. */
const EMERGENCY_NUMBER = '112'

interface Props {
  description: string
  /** The first is the one to try first. */
  contacts: EmergencyContact[]
}

/** What to do right now. None of it needs the server. */
export const EmergencyPanel = ({ description, contacts }: Props): ReactElement => (
  <View role="group" aria-label="Emergency" className="gap-2 rounded-2xl bg-danger-soft p-3">
    <View role="alert" className="mb-1 flex-row gap-2.5">
      <Icon name="warning" size={22} color="danger" />
      <Text variant="strong" tone="danger" className="flex-1">
        {safetyAdviceFor(description)}
      </Text>
    </View>
    {contacts.map(({ name, phone, isOwner }, index) => (
      <Button
        key={phone}
        small={index > 0}
        variant={index > 0 ? 'outline' : 'danger'}
        icon="call"
        label={`Call ${name} (${isOwner ? 'owner' : 'manager'})`}
        onPress={() => callPhone(phone)}
      />
    ))}
    <Button
      small={contacts.length > 0}
      variant={contacts.length > 0 ? 'outline' : 'danger'}
      icon="medkit"
      label={`Call ${EMERGENCY_NUMBER} for fire, gas or injury`}
      onPress={() => callPhone(EMERGENCY_NUMBER)}
    />
  </View>
)
