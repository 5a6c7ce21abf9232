import { useState, type ReactElement } from 'react'

import { Button, ButtonRow } from '@/components/common/Button'
import { ConfirmDialog } from '@/components/common/ConfirmDialog'
import type { EmptyStateProps } from '@/components/common/EmptyState'
import { EndlessList } from '@/components/common/EndlessList'
import { Screen } from '@/components/common/Screen'
import { Segments } from '@/components/common/Segments'
import { formatRupees } from '@/contract/money'
import type { Page } from '@/contract/paging'
import type { Payable, WorkPayment } from '@/contract/payables'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { useMe } from '@/hooks/common/useMe'
import {
  usePayableJobsInfiniteQuery,
  useUndoWorkPaymentMutation,
  useWorkPaymentsInfiniteQuery
} from '@/lib/api/payables'
import { shareText } from '@/lib/device/share'
import { statementOf } from '@/lib/payables/wording'

import { Total } from './Amount'
import { PaymentSheet } from './PaymentSheet'
import { JobRow, PaymentRow } from './rows'

const VIEWS = [
  { value: 'jobs', label: 'Jobs' },
  { value: 'payments', label: 'Payments' }
]

const NO_JOBS: EmptyStateProps = {
  icon: 'hammer-outline',
  title: 'No jobs yet',
  message: 'A completed job shows here once it has a cost.'
}
const NO_PAYMENTS: EmptyStateProps = { icon: 'wallet-outline', title: 'No payments yet' }

const itemsOf = <Item,>(data?: { pages: Page<Item>[] }): Item[] =>
  data?.pages.flatMap(({ items }) => items) ?? []

/** One person's jobs and payments, for the owner or for that person. */
export function Balance({ payable }: { payable: Payable }): ReactElement {
  const { assigneeId, name, earned, paid, due } = payable
  const me = useMe()
  const isOwner = me.role === 'owner'
  const jobs = usePayableJobsInfiniteQuery({ assigneeId })
  const payments = useWorkPaymentsInfiniteQuery({ assigneeId })
  const [undo] = useUndoWorkPaymentMutation()
  const [view, setView] = useState('jobs')
  const [mistaken, setMistaken] = useState<WorkPayment>()
  const [paying, question] = [useDisclosure(), useDisclosure()]

  function askToUndo(payment: WorkPayment): void {
    setMistaken(payment)
    question.open()
  }

  function shareStatement(): Promise<void> {
    const lines = { jobs: itemsOf(jobs.data), payments: itemsOf(payments.data) }
    return shareText(statementOf({ ownerName: me.name, payable, ...lines, now: Date.now() }))
  }

  const list = {
    ruled: true,
    skeleton: 'rows' as const,
    header: (
      <>
        <Total
          label={due < 0 ? 'Paid ahead' : isOwner ? 'You owe' : 'Owed to you'}
          paise={Math.abs(due)}
          state={`${formatRupees(earned)} of work, ${formatRupees(paid)} paid`}
        />
        <Segments label="Balance" options={VIEWS} value={view} onChange={setView} />
      </>
    )
  }

  return (
    <Screen
      title={isOwner ? name : 'My pay'}
      scroll={false}
      className="pt-3"
      footer={
        isOwner && (
          <ButtonRow>
            <Button
              variant="outline"
              icon="share-outline"
              label="Statement"
              loading={jobs.isFetching || payments.isFetching}
              onPress={shareStatement}
            />
            {due > 0 && <Button needsNetwork label="Record payment" onPress={paying.open} />}
          </ButtonRow>
        )
      }>
      {view === 'jobs' ? (
        <EndlessList
          {...list}
          key="jobs"
          query={jobs}
          empty={NO_JOBS}
          renderItem={(job) => <JobRow job={job} />}
        />
      ) : (
        <EndlessList
          {...list}
          key="payments"
          query={payments}
          empty={NO_PAYMENTS}
          renderItem={(payment) => (
            <PaymentRow payment={payment} onUndo={isOwner ? () => askToUndo(payment) : undefined} />
          )}
        />
      )}
      {isOwner && <PaymentSheet payable={payable} {...paying} />}
      {mistaken && (
        <ConfirmDialog
          {...question}
          danger
          needsNetwork
          title="Undo this payment?"
          message={`${formatRupees(mistaken.amount)} goes back on what you owe ${name}.`}
          confirmLabel="Undo it"
          cancelLabel="Keep it"
          onConfirm={() => undo({ assigneeId, paymentId: mistaken.id })}
        />
      )}
    </Screen>
  )
}
