import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Field } from '@/components/common/Field'
import { Icon } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import { Touchable } from '@/components/common/Touchable'
import { completeOnboarding } from '@/contract/accounts'
import { cn } from '@/utils/classes'

import { roleLooks } from './roles'

const OFFERED = completeOnboarding.body.shape.role.options
type OfferedRole = (typeof OFFERED)[number]

interface Props {
  value: OfferedRole | undefined
  onChange: (role: OfferedRole) => void
  error?: string
}

export const RoleChoice = ({ value, onChange, error }: Props): ReactElement => (
  <Field label="I am here as" error={error}>
    <View role="radiogroup" aria-label="I am here as" className="flex-row gap-2">
      {OFFERED.map((role) => {
        const { label, icon, purpose } = roleLooks[role]
        const chosen = role === value
        return (
          <Touchable
            key={role}
            role="radio"
            aria-label={label}
            aria-checked={chosen}
            accessibilityHint={purpose}
            onPress={() => onChange(role)}
            className={cn(
              'flex-1 gap-1 rounded-2xl border p-4',
              chosen ? 'border-ink bg-ink' : 'border-outline bg-white'
            )}>
            <View className="flex-row pb-2">
              <Icon name={icon} size={28} color={chosen ? 'white' : 'ink'} />
            </View>
            <Text variant="heading" className={cn(chosen && 'text-white')}>
              {label}
            </Text>
            <Text variant="detail" className={cn(chosen && 'text-line')}>
              {purpose}
            </Text>
          </Touchable>
        )
      })}
    </View>
  </Field>
)
