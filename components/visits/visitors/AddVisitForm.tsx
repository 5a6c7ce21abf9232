import { useState, type ComponentProps, type ReactElement } from 'react'
import { Controller, useWatch } from 'react-hook-form'
import { View } from 'react-native'
import { z } from 'zod'

import { Button } from '@/components/common/Button'
import { FormChips, FormText } from '@/components/common/FormFields'
import { RestoredDraft } from '@/components/common/RestoredDraft'
import { SwitchRow } from '@/components/common/Row'
import { Screen } from '@/components/common/Screen'
import { Text } from '@/components/common/Text'
import { PropertyField } from '@/components/residents/PropertyField'
import { timeOf } from '@/contract/time'
import {
  FULL_DAY,
  SLOT_TIMES,
  slotUnderWay,
  teamSources,
  visitor,
  visitPath
} from '@/contract/visits'
import { useApiForm } from '@/hooks/common/useApiForm'
import { useNow } from '@/hooks/common/useNow'
import { useScreenLinks } from '@/hooks/common/useScreenLinks'
import { useOffering } from '@/hooks/visits/useOffering'
import { useTurningAway } from '@/hooks/visits/useTurningAway'
import { useRequestVisitMutation } from '@/lib/api/visits'
import { dayAndTime, formatHours } from '@/lib/visits/times'

import { TurnAwaySheet } from '../TurnAwaySheet'
import { OneTime, OneTimeLost } from './OneTime'

export const ADD_VISIT = 'Add a visit'

const DRAFT_KEY = 'added-visit'

const SOURCES = [
  { value: 'call', label: 'They called', icon: 'call-outline' },
  { value: 'walk_in', label: 'They walked in', icon: 'walk' }
] as const

const details = z.object({
  propertyId: z.string().min(1, 'Choose the property'),
  visitor,
  source: z.enum(teamSources)
})

interface Props {
  properties: ComponentProps<typeof PropertyField>['properties']
}

export function AddVisitForm({ properties }: Props): ReactElement {
  const [add, { isLoading, isSuccess }] = useRequestVisitMutation()
  const { replaceLink } = useScreenLinks()
  const turning = useTurningAway()
  const form = useApiForm({
    schema: details,
    draftKey: DRAFT_KEY,
    defaultValues: {
      propertyId: properties.length === 1 ? properties[0]?.id : '',
      visitor: { name: '', phone: '' },
      source: 'call'
    },
    async onSubmit(values): Promise<void> {
      const added = await turning.attempt({
        slotStart,
        send: (terms) => add({ ...values, slotStart, ...terms }).unwrap()
      })
      replaceLink(visitPath(added.id))
    }
  })
  const [propertyId, source] = useWatch({ control: form.control, name: ['propertyId', 'source'] })
  const hasProperty = properties.some(({ id }) => id === propertyId)
  const offering = useOffering({ propertyId, insteadOf: [], isShown: hasProperty })

  const underWay = slotUnderWay(useNow())
  const [wantsNow, setWantsNow] = useState(true)
  const canShowNow = source === 'walk_in' && SLOT_TIMES.includes(timeOf(underWay))
  const isNow = canShowNow && wantsNow
  const slotStart = isNow ? underWay.toISOString() : (offering.choice.times[0] ?? '')
  const when = isNow ? 'now' : slotStart && dayAndTime(slotStart)
  const missing = hasProperty ? 'Pick a time' : 'Choose the property'

  return (
    <Screen
      title={ADD_VISIT}
      offlineReason="Reconnect to add this visit."
      footer={
        <>
          {!isNow && !isLoading && !isSuccess && <OneTimeLost {...offering} />}
          <Button
            needsNetwork
            label={when ? `Confirm for ${when}` : missing}
            disabled={!when}
            onPress={form.submit}
          />
        </>
      }>
      <RestoredDraft draftKeys={[DRAFT_KEY]} onDiscard={form.discard} />
      <FormText
        form={form}
        name="visitor.name"
        label="Name"
        icon="person-outline"
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormText
        form={form}
        name="visitor.phone"
        label="Phone number"
        icon="call-outline"
        keyboardType="phone-pad"
        autoComplete="off"
        hint="They need no account. You get a link to send them."
      />
      <Controller
        control={form.control}
        name="propertyId"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <PropertyField {...{ properties, value, onChange }} error={error?.message} />
        )}
      />
      <FormChips form={form} name="source" label="How they asked" options={SOURCES} />
      {canShowNow && (
        <SwitchRow label="Show them round now" value={wantsNow} onChange={setWantsNow} />
      )}
      {source === 'walk_in' && !canShowNow && (
        <Text variant="detail">
          Visiting hours are {formatHours(FULL_DAY)}, so pick a time for them to come back.
        </Text>
      )}
      {hasProperty && !isNow && (
        <View className="gap-2">
          <Text variant="label">When</Text>
          <OneTime {...offering} />
        </View>
      )}
      {turning.question && <TurnAwaySheet {...turning.question} />}
    </Screen>
  )
}
