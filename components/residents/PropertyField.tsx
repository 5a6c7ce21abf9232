import over from 'lodash/over'
import type { ReactElement } from 'react'

import { Icon } from '@/components/common/Icon'
import { UnfoldingField } from '@/components/common/PickerFields'
import { Row, Rows } from '@/components/common/Row'

interface Props {
  properties: { id: string; title: string; area?: string | null; city?: string }[]
  value: string
  onChange: (propertyId: string) => void
  error?: string
}

export const PropertyRows = ({ properties, value, onChange }: Props): ReactElement => (
  <Rows>
    {properties.map(({ id, title, area, city }) => (
      <Row
        key={id}
        title={title}
        detail={area ?? city}
        trailing={id === value && <Icon name="checkmark" />}
        onPress={() => onChange(id)}
      />
    ))}
  </Rows>
)

export const PropertyField = ({ properties, value, onChange, error }: Props): ReactElement => (
  <UnfoldingField
    label="Property"
    icon="business-outline"
    placeholder="Choose the property"
    chosen={properties.find(({ id }) => id === value)?.title}
    error={error}>
    {(fold) => <PropertyRows {...{ properties, value }} onChange={over(onChange, fold)} />}
  </UnfoldingField>
)
