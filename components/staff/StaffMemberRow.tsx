import { useState, type ReactElement } from 'react'

import { Avatar } from '@/components/common/Avatar'
import { Button } from '@/components/common/Button'
import { CallButton } from '@/components/common/CallButton'
import { MultiChips } from '@/components/common/Chip'
import { ConfirmDialog } from '@/components/common/ConfirmDialog'
import { Field } from '@/components/common/Field'
import { Row, Rows } from '@/components/common/Row'
import { Sheet } from '@/components/common/Sheet'
import { CATEGORY_OPTIONS } from '@/components/tickets/looks'
import { formatPhone } from '@/contract/contacts'
import type { StaffMember } from '@/contract/staff'
import { useRemoveStaffMemberMutation, useUpdateStaffMemberMutation } from '@/lib/api/staff'
import { toast } from '@/lib/toast'

import { describeManager, isManager } from './managers'
import { ManagerSheet } from './ManagerSheet'
import { describeTrades } from './trades'

export function StaffMemberRow({ member }: { member: StaffMember }): ReactElement {
  const { id: userId, name, phone } = member
  const [showing, setShowing] = useState<'details' | 'managing' | 'endManaging' | 'removal'>()
  const [trades, setTrades] = useState(member.trades)
  const [update] = useUpdateStaffMemberMutation()
  const [removeMember] = useRemoveStaffMemberMutation()
  const manager = isManager(member)
  const close = (): void => setShowing(undefined)

  function openDetails(): void {
    setTrades(member.trades)
    setShowing('details')
  }

  async function save(): Promise<void> {
    await update({ userId, trades }).unwrap()
    close()
  }

  async function endManaging(): Promise<void> {
    await update({ userId, manages: [] }).unwrap()
    toast.success(`${name} is no longer a manager`)
  }

  async function remove(): Promise<void> {
    await removeMember({ userId }).unwrap()
    toast.success(`${name} was removed`)
  }

  return (
    <>
      <Row
        title={name}
        detail={manager ? describeManager(member) : describeTrades(member.trades)}
        leading={<Avatar name={name} size={44} />}
        onPress={openDetails}
        trailing={phone ? <CallButton name={name} phone={phone} /> : undefined}
      />
      <Sheet
        visible={showing === 'details'}
        onClose={close}
        title={name}
        subtitle={phone ? formatPhone(phone) : undefined}
        offlineReason="Reconnect to change your staff."
        footer={<Button needsNetwork label="Save trades" onPress={save} />}>
        <Field label="Trades" hint="When you assign a ticket, people with its trade come first.">
          <MultiChips
            label="Trades"
            options={CATEGORY_OPTIONS}
            value={trades}
            onChange={setTrades}
          />
        </Field>
        <Rows>
          <Row
            icon="clipboard-outline"
            tone={manager ? 'info' : undefined}
            title={manager ? describeManager(member) : 'Make manager'}
            detail={
              manager ? 'Change which properties' : 'Let them handle tickets and visits for you'
            }
            onPress={() => setShowing('managing')}
          />
          {manager && (
            <Row
              icon="arrow-undo-outline"
              title="Remove as manager"
              detail="They stay on your staff"
              onPress={() => setShowing('endManaging')}
            />
          )}
          <Row
            tone="danger"
            icon="person-remove-outline"
            title="Remove from staff"
            onPress={() => setShowing('removal')}
          />
        </Rows>
      </Sheet>
      <ManagerSheet member={member} visible={showing === 'managing'} onClose={close} />
      <ConfirmDialog
        needsNetwork
        visible={showing === 'endManaging'}
        onClose={close}
        title={`Remove ${name} as manager?`}
        message="They will see only the tickets that you give them. Visits that they were to show pass to you."
        confirmLabel="Remove as manager"
        onConfirm={endManaging}
      />
      <ConfirmDialog
        danger
        needsNetwork
        visible={showing === 'removal'}
        onClose={close}
        title={`Remove ${name}?`}
        message={`They lose access at once, and their open tickets${manager ? ' and visits' : ''} pass to you. Their finished work stays in your reports.`}
        confirmLabel="Remove"
        onConfirm={remove}
      />
    </>
  )
}
