import type { ReactElement } from 'react'

import { EmptyState, NOT_FOUND } from '@/components/common/EmptyState'
import { QueryScreen, Screen } from '@/components/common/Screen'
import { ResidentForm } from '@/components/residents/ResidentForm'
import { useParams } from '@/hooks/common/useParams'
import { useVisitQuery } from '@/lib/api/visits'

const TITLE = 'Add resident'

export default function AddVisitorAsResidentScreen(): ReactElement {
  const { id } = useParams()
  return (
    <QueryScreen title={TITLE} query={useVisitQuery({ id })} skeleton="rows">
      {({ property, plans, counterpart: { name, phone } }) =>
        phone ? (
          <ResidentForm
            properties={[property]}
            propertyId={property.id}
            person={{ name, phone, moveIn: plans?.moveIn }}
          />
        ) : (
          <Screen title={TITLE}>
            <EmptyState {...NOT_FOUND} />
          </Screen>
        )
      }
    </QueryScreen>
  )
}
