import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { FormRupees } from '@/components/common/FormFields'
import { Row } from '@/components/common/Row'
import { Section } from '@/components/common/Section'
import { Sheet } from '@/components/common/Sheet'
import { formatRupees } from '@/contract/money'
import { quoteLimits, type QuoteLimits } from '@/contract/tickets/quotes'
import { useApiForm } from '@/hooks/common/useApiForm'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { useQuoteLimitsQuery, useSetQuoteLimitsMutation } from '@/lib/api/quotes'

const describe = ({ automaticLimit, managerLimit }: QuoteLimits): string =>
  [
    automaticLimit && `Automatic up to ${formatRupees(automaticLimit)}`,
    managerLimit && `Managers up to ${formatRupees(managerLimit)}`
  ]
    .filter(Boolean)
    .join(' · ') || 'You answer every quote'

function Limits({ limits }: { limits: QuoteLimits }): ReactElement {
  const sheet = useDisclosure()
  const [save] = useSetQuoteLimitsMutation()
  const form = useApiForm({
    schema: quoteLimits,
    defaultValues: limits,
    editsRecord: true,
    visible: sheet.visible,
    async onSubmit(_values, changes): Promise<void> {
      await save(changes).unwrap()
      sheet.onClose()
    }
  })
  return (
    <Section ruled title="Quotes" className="gap-1">
      <Row
        icon="pricetag-outline"
        title="Approval limits"
        detail={describe(limits)}
        onPress={sheet.open}
      />
      <Sheet
        {...sheet}
        title="Approval limits"
        subtitle="Leave one empty to switch it off"
        offlineReason="Reconnect to change these."
        footer={<Button needsNetwork label="Save" onPress={form.submit} />}>
        <FormRupees
          form={form}
          name="automaticLimit"
          label="Approve automatically up to"
          hint="For quotes sent from now on"
        />
        <FormRupees
          form={form}
          name="managerLimit"
          label="Managers can approve up to"
          hint="At their own properties, and never their own quote"
        />
      </Sheet>
    </Section>
  )
}

export function QuoteLimitsRow(): ReactElement | null {
  const limits = useQuoteLimitsQuery().data
  return limits ? <Limits limits={limits} /> : null
}
