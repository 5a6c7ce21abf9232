import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Avatar } from '@/components/common/Avatar'
import { Button } from '@/components/common/Button'
import { Row, Rows } from '@/components/common/Row'
import { Screen } from '@/components/common/Screen'
import { Text } from '@/components/common/Text'
import { formatPhone } from '@/contract/contacts'
import type { Resident } from '@/contract/residents'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { usePosition } from '@/hooks/common/usePosition'
import { callPhone } from '@/lib/device/otherApps'
import { openLink } from '@/lib/navigation'
import { datesOfStay, isStaying } from '@/lib/residents/wording'

import { ContactSheet, DatesSheet, RoomSheet } from './EditSheets'
import { EndStayButton } from './EndStayButton'
import { StandingNote } from './StandingNote'
import { TicketLinks } from './TicketLinks'

interface Props {
  resident: Resident
  reread: () => unknown
}

export function ResidentDetail({ resident, reread }: Props): ReactElement {
  const { id, name, phone, room, endDate, propertyTitle, accepted, source } = resident
  const [roomSheet, datesSheet, contactSheet] = [useDisclosure(), useDisclosure(), useDisclosure()]
  const isOwner = usePosition() === 'owner'
  const canChange = isStaying(resident)
  const wasEntered = source === 'resident'
  const noLastDay = endDate ? '' : ', with no last day'

  return (
    <Screen
      title="Resident"
      subtitle={propertyTitle}
      onRefresh={reread}
      footer={
        !!phone && (
          <Button
            icon="call"
            label="Call"
            spokenLabel={`Call ${name}`}
            onPress={() => callPhone(phone)}
          />
        )
      }>
      <View className="flex-row items-center gap-3">
        <Avatar name={name} size={56} />
        <View className="flex-1">
          <Text variant="title" role="heading" aria-level={2}>
            {name}
          </Text>
          {!!phone && <Text variant="detail">{formatPhone(phone)}</Text>}
        </View>
      </View>
      <StandingNote resident={resident} onCorrect={contactSheet.open} />
      <Rows>
        <Row
          icon="bed-outline"
          title="Room"
          detail={room ?? 'Not set'}
          onPress={canChange ? roomSheet.open : undefined}
        />
        <Row
          icon="calendar-outline"
          title={wasEntered ? 'Stay' : 'Stay, booked in the app'}
          detail={datesOfStay(resident) + noLastDay}
          onPress={canChange && wasEntered ? datesSheet.open : undefined}
        />
        {canChange && !accepted && (
          <Row
            icon="create-outline"
            title="Name and number"
            detail="Yours to correct until they join"
            onPress={contactSheet.open}
          />
        )}
        {isOwner && accepted && (
          <Row
            icon="receipt-outline"
            title="Booking"
            detail={wasEntered ? 'With their chat' : 'With their payment and chat'}
            onPress={() => openLink(`/bookings/${id}`)}
          />
        )}
      </Rows>
      <TicketLinks resident={resident} />
      {canChange && wasEntered && <EndStayButton stay={resident} />}
      <RoomSheet {...roomSheet} resident={resident} />
      <DatesSheet {...datesSheet} resident={resident} />
      <ContactSheet {...contactSheet} resident={resident} />
    </Screen>
  )
}
