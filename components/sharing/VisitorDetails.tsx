import { useEffect, useEffectEvent, useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { AddContact } from '@/components/account/AddContact'
import { ContactProof } from '@/components/account/ContactProof'
import { Button } from '@/components/common/Button'
import { OfflineNote } from '@/components/common/Callout'
import { Card } from '@/components/common/Card'
import { Screen } from '@/components/common/Screen'
import { Text } from '@/components/common/Text'
import { TextField } from '@/components/common/TextField'
import { LostTimes } from '@/components/visits/LostTimes'
import { PlaceLine } from '@/components/visits/PlaceLine'
import { PlansField } from '@/components/visits/PlansField'
import { personName } from '@/contract/accounts'
import type { SlotDays } from '@/contract/visits'
import { useAction } from '@/hooks/common/useAction'
import { useAppSelector } from '@/hooks/common/useAppSelector'
import type { ChangeWish } from '@/hooks/sharing/useVisitWish'
import { isFreeIn } from '@/hooks/visits/useTimeChoice'
import { useOnboarding } from '@/lib/api/account'
import { useBackButton } from '@/lib/device/backButton'
import { requestSignInCode, signIn, signOut } from '@/lib/session/lifecycle'
import type { VisitWish } from '@/lib/session/slice'
import { dayAndTime } from '@/lib/visits/times'

interface Props {
  slots: SlotDays
  wish: VisitWish
  start: string
  onChange: ChangeWish
}

/** Takes a stranger who has picked a time as far as a tenant's account, which then sends the request. */
export function VisitorDetails({ slots, wish, start, onChange }: Props): ReactElement {
  const { property, days, autoConfirm } = slots
  const user = useAppSelector((state) => state.session.user)
  const provenPhone = user?.phone
  const [mistake, setMistake] = useState<string>()
  const [complete] = useOnboarding()
  const pickAgain = useBackButton(() => onChange({ start: undefined }))

  function agree(phone: string): boolean {
    const { success, error } = personName.safeParse(wish.name)
    setMistake(error?.issues[0]?.message)
    if (success) onChange({ phone })
    return success
  }

  const becomeTenant = useAction(
    () =>
      provenPhone &&
      agree(provenPhone) &&
      complete({ role: 'tenant', name: wish.name, phone: provenPhone })
  )
  const goOn = useEffectEvent(() => provenPhone === wish.phone && becomeTenant.run())
  useEffect(() => void (provenPhone && goOn()), [provenPhone])

  const plansField = <PlansField value={wish.plans} onChange={(plans) => onChange({ plans })} />
  const nameField = (
    <TextField
      autoFocus={!wish.name}
      label="Full name"
      icon="person-outline"
      autoComplete="name"
      autoCapitalize="words"
      value={wish.name}
      error={mistake}
      onChangeText={(name) => {
        setMistake(undefined)
        onChange({ name })
      }}
    />
  )
  const proof = {
    kind: 'phone',
    given: wish.typedPhone ?? user?.unprovenPhone,
    above: nameField,
    below: plansField,
    onType: (typedPhone: string) => onChange({ typedPhone }),
    mayRequest: agree
  } as const

  return (
    <Screen
      title={`${autoConfirm ? 'Book' : 'Request'} ${wish.isVideo ? 'video call' : 'visit'}`}
      onBack={pickAgain}>
      <Card className="gap-1 p-3 pb-1">
        <PlaceLine property={property}>
          <Text variant="detail">{property.area ?? property.city}</Text>
        </PlaceLine>
        <View className="flex-row items-center">
          <Text variant="strong" className="flex-1">
            {dayAndTime(start)}
          </Text>
          <Button
            small
            variant="link"
            label="Change"
            spokenLabel="Change the time"
            onPress={pickAgain}
          />
        </View>
      </Card>
      {!isFreeIn(days, start) && (
        <LostTimes lost={[start]} days={days} onPick={(other) => onChange({ start: other })} />
      )}
      <OfflineNote reason="Reconnect to ask for a visit." />
      {!user && <ContactProof {...proof} request={requestSignInCode} verify={signIn} />}
      {user && !provenPhone && <AddContact {...proof} />}
      {!!provenPhone && (
        <>
          {nameField}
          {plansField}
          <Button
            needsNetwork
            label="Send request"
            loading={becomeTenant.pending}
            onPress={becomeTenant.run}
          />
          <Button small variant="link" label="Use another number" onPress={signOut} />
        </>
      )}
      <Text variant="detail" className="text-center">
        If you are new here, this makes you a tenant’s account. The host sees your number once the
        visit is confirmed.
      </Text>
    </Screen>
  )
}
