import isEmpty from 'lodash/isEmpty'
import pickBy from 'lodash/pickBy'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { ChoiceChips } from '@/components/common/Chip'
import { DayField, UnfoldingField } from '@/components/common/PickerFields'
import { Stepper } from '@/components/common/Stepper'
import { dayOf } from '@/contract/time'
import { MAX_PEOPLE, visitorKinds, type Plans } from '@/contract/visits'
import { useNow } from '@/hooks/common/useNow'
import { describePlans, KIND_NAMES } from '@/lib/visits/plans'

const KINDS = visitorKinds.map((value) => ({ value, label: KIND_NAMES[value] }))

interface Props {
  value: Plans | null | undefined
  onChange: (plans: Plans | null) => void
  error?: string
}

export function PlansField({ value, onChange, error }: Props): ReactElement {
  const today = dayOf(useNow())

  function change(part: Plans): void {
    const plans = pickBy({ ...value, ...part })
    onChange(isEmpty(plans) ? null : plans)
  }

  return (
    <UnfoldingField
      label="About you (optional)"
      icon="people-outline"
      placeholder="Move-in date, people"
      chosen={value && describePlans(value)}
      error={error}>
      {() => (
        <View className="gap-1 pt-1">
          <ChoiceChips
            label="You are"
            options={KINDS}
            value={value?.kind}
            onChange={(kind) => change({ kind: kind === value?.kind ? undefined : kind })}
          />
          <Stepper
            label="People"
            value={value?.people ?? 0}
            max={MAX_PEOPLE}
            format={(people) => String(people || 'Not set')}
            onChange={(people) => change({ people })}
          />
          <DayField
            label="Move-in date"
            min={today}
            value={value?.moveIn}
            onChange={(moveIn) => change({ moveIn })}
          />
          {value && (
            <Button small variant="link" label="Clear these" onPress={() => onChange(null)} />
          )}
        </View>
      )}
    </UnfoldingField>
  )
}
