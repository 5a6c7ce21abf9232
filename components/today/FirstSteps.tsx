import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { Icon } from '@/components/common/Icon'
import { Row, Rows } from '@/components/common/Row'
import { Section } from '@/components/common/Section'
import { Text } from '@/components/common/Text'
import type { FirstSteps as Done } from '@/contract/today'
import { useDraft } from '@/hooks/common/useDraft'
import { openLink } from '@/lib/navigation'

const STEPS = [
  {
    done: 'hasProperty',
    icon: 'business',
    title: 'Add a property',
    detail: 'Your PG, flat or house, with its rent',
    link: '/properties/new'
  },
  {
    done: 'hasResidents',
    icon: 'people',
    title: 'Add its residents',
    detail: 'Import your sheet, or add them one by one',
    link: '/residents'
  },
  {
    done: 'hasStaff',
    icon: 'construct',
    title: 'Add your staff',
    detail: 'Your caretaker, plumber or electrician',
    link: '/staff'
  }
] as const

/** Not every owner has residents or staff, so the rest can be hidden once there is a property. */
export function FirstSteps({ steps }: { steps: Done }): ReactElement | null {
  const [isHidden, setHidden] = useDraft('first-steps-hidden', false)
  const next = STEPS.find(({ done }) => !steps[done])
  if (!next || (isHidden && steps.hasProperty)) return null

  return (
    <Section
      title="First steps"
      className="gap-1"
      action={
        steps.hasProperty && (
          <Button
            small
            variant="link"
            label="Hide"
            spokenLabel="Hide first steps"
            onPress={() => setHidden(true)}
            className="-my-2 -mr-2"
          />
        )
      }>
      {!steps.hasProperty && (
        <Text variant="detail">Once you are set up, this screen opens on whatever needs you.</Text>
      )}
      <Rows>
        {STEPS.map((step) =>
          steps[step.done] ? (
            <Row
              key={step.done}
              icon={step.icon}
              tone="success"
              title={step.title}
              detail="Done"
              trailing={<Icon name="checkmark-circle" color="success" />}
            />
          ) : (
            <Row
              key={step.done}
              icon={step.icon}
              tone={step === next ? 'info' : 'neutral'}
              title={step.title}
              detail={step.detail}
              onPress={() => openLink(step.link)}
            />
          )
        )}
      </Rows>
    </Section>
  )
}
