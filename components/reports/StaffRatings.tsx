import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Avatar } from '@/components/common/Avatar'
import { Icon } from '@/components/common/Icon'
import { Row, Rows } from '@/components/common/Row'
import { Section } from '@/components/common/Section'
import { Text } from '@/components/common/Text'
import type { MaintenanceReport } from '@/contract/reports'
import { plural } from '@/utils/text'

const Stars = ({ rating }: { rating: number }): ReactElement => (
  <View
    accessible
    role="img"
    aria-label={`Rated ${rating.toFixed(1)} out of 5`}
    className="flex-row items-center gap-1">
    <Icon name="star" size={16} color="warning" />
    <Text variant="strong">{rating.toFixed(1)}</Text>
  </View>
)

export const StaffRatings = ({ report }: { report: MaintenanceReport }): ReactElement => (
  <Section ruled title="Who did the work" className="gap-1">
    <Rows>
      {report.byStaff.map(({ assigneeId, name, jobs, ratedJobs, rating }) => (
        <Row
          key={assigneeId}
          leading={<Avatar name={name} />}
          title={name}
          detail={`${plural(jobs, 'job')}, ${ratedJobs || 'none'} rated`}
          trailing={rating !== null && <Stars rating={rating} />}
        />
      ))}
    </Rows>
  </Section>
)
