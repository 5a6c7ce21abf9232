import type { ReactElement } from 'react'
import type { Control } from 'react-hook-form'
import type { z } from 'zod'

import { FormChips } from '@/components/common/FormFields'
import { InviteeFields } from '@/components/staff/InviteeFields'
import { CATEGORY_OPTIONS } from '@/components/tickets/looks'
import type { addTradesperson } from '@/contract/tradespeople'

interface Props {
  form: { control: Control<z.input<typeof addTradesperson.body>> }
  phoneHint: string
}

export const TradespersonFields = ({ form, phoneHint }: Props): ReactElement => (
  <>
    <InviteeFields form={form} phoneHint={phoneHint} />
    <FormChips multiple form={form} name="trades" label="Trades" options={CATEGORY_OPTIONS} />
  </>
)
