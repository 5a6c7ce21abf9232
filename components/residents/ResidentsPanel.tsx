import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Row } from '@/components/common/Row'
import { openLink } from '@/lib/navigation'

import { WaitingResidents } from './WaitingResidents'

export const AddResidentRow = (): ReactElement => (
  <Row
    icon="person-add-outline"
    title="Add resident"
    detail="Someone who already lives there"
    onPress={() => openLink('/residents/new')}
  />
)

export const ResidentsPanel = (): ReactElement => (
  <View className="rounded-2xl border border-line px-3">
    <AddResidentRow />
    <WaitingResidents />
  </View>
)
