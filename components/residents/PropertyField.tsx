import over from 'lodash/over'
import type { ReactElement } from 'react'

import { Icon } from '@/components/common/Icon'
import { UnfoldingField } from '@/components/common/PickerFields'
import { Row, Rows } from '@/components/common/Row'
import type { PropertySummary } from '@/contract/properties/records'

interface Props {
  properties: PropertySummary[]
  value: string
  onChange: (propertyId: string) => void
  error?: string
}

export const PropertyField = ({ properties, value, onChange, error }: Props): ReactElement => (
  <UnfoldingField
    label="Property"
    icon="business-outline"
    placeholder="Choose the property"
    chosen={properties.find(({ id }) => id === value)?.title}
    error={error}>
    {(fold) => (
      <Rows>
        {properties.map(({ id, title, area, city }) => (
          <Row
            key={id}
            title={title}
            detail={area ?? city}
            trailing={id === value && <Icon name="checkmark" />}
            onPress={over(() => onChange(id), fold)}
          />
        ))}
      </Rows>
    )}
  </UnfoldingField>
)
