import { useState, type ReactElement } from 'react'

import { Avatar } from '@/components/common/Avatar'
import { Button } from '@/components/common/Button'
import { CallButton } from '@/components/common/CallButton'
import { ConfirmDialog } from '@/components/common/ConfirmDialog'
import { Row } from '@/components/common/Row'
import { Sheet } from '@/components/common/Sheet'
import { describeTrades } from '@/components/staff/trades'
import { formatPhone } from '@/contract/contacts'
import { addTradesperson, type Tradesperson } from '@/contract/tradespeople'
import { useApiForm } from '@/hooks/common/useApiForm'
import { useMe } from '@/hooks/common/useMe'
import { useRemoveTradespersonMutation, useUpdateTradespersonMutation } from '@/lib/api/jobs'
import { toast } from '@/lib/toast'

import { TradespersonFields } from './TradespersonFields'

export function TradespersonRow({ id, name, phone, trades }: Tradesperson): ReactElement {
  const me = useMe()
  const [showing, setShowing] = useState<'details' | 'removal'>()
  const [update] = useUpdateTradespersonMutation()
  const [remove] = useRemoveTradespersonMutation()
  const close = (): void => setShowing(undefined)
  const form = useApiForm({
    schema: addTradesperson.body,
    editsRecord: true,
    visible: showing === 'details',
    defaultValues: { name, phone: formatPhone(phone), trades },
    onSubmit: (_values, changes) =>
      update({ id, ...changes })
        .unwrap()
        .then(close)
  })

  async function confirmRemoval(): Promise<void> {
    await remove({ id }).unwrap()
    toast.success(`${name} was removed`)
  }

  return (
    <>
      <Row
        title={name}
        detail={describeTrades(trades)}
        leading={<Avatar name={name} size={44} />}
        onPress={() => setShowing('details')}
        trailing={<CallButton name={name} phone={phone} />}
      />
      <Sheet
        visible={showing === 'details'}
        onClose={close}
        title={name}
        offlineReason="Reconnect to change a tradesperson."
        footer={<Button needsNetwork label="Save" onPress={form.submit} />}>
        <TradespersonFields
          form={form}
          phoneHint="A new number ends the job links that they have."
        />
        {me.role === 'owner' && (
          <Row
            tone="danger"
            icon="person-remove-outline"
            title="Remove this tradesperson"
            onPress={() => setShowing('removal')}
          />
        )}
      </Sheet>
      <ConfirmDialog
        danger
        needsNetwork
        visible={showing === 'removal'}
        onClose={close}
        title={`Remove ${name}?`}
        message="Their links stop working, and their open tickets pass to you. Their finished work and anything that you owe them stay."
        confirmLabel="Remove"
        onConfirm={confirmRemoval}
      />
    </>
  )
}
