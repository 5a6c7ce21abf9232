import sumBy from 'lodash/sumBy'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { EmptyState, type EmptyStateProps } from '@/components/common/EmptyState'
import { EndlessList } from '@/components/common/EndlessList'
import { QueryState } from '@/components/common/QueryState'
import { Rows } from '@/components/common/Row'
import { Screen, ScrollBody } from '@/components/common/Screen'
import { Segments } from '@/components/common/Segments'
import { Text } from '@/components/common/Text'
import { Total } from '@/components/payables/Amount'
import { PayableRow, ShareRow } from '@/components/payables/rows'
import { usePayablesQuery, useUnsettledSharesInfiniteQuery } from '@/lib/api/payables'
import { plural } from '@/utils/text'

const NOBODY: EmptyStateProps = {
  icon: 'wallet-outline',
  title: 'Nobody to pay',
  message: 'When someone completes a job with a cost, what you owe them shows here.'
}

const NO_SHARES: EmptyStateProps = {
  icon: 'receipt-outline',
  title: 'All settled',
  message: 'No resident owes you a share of a repair.'
}

function Workers(): ReactElement {
  const query = usePayablesQuery()
  return (
    <ScrollBody onRefresh={query.refetch} className="gap-2 pt-1">
      <QueryState query={query} skeleton="rows">
        {({ items }) => {
          if (!items.length) return <EmptyState {...NOBODY} />
          const owed = items.filter(({ due }) => due > 0)
          const state = owed.length ? `To ${plural(owed.length, 'person', 'people')}` : 'All paid'
          return (
            <>
              <Total label="You owe" paise={sumBy(owed, 'due')} state={state} />
              <Rows>
                {items.map((payable) => (
                  <PayableRow key={payable.assigneeId} {...payable} />
                ))}
              </Rows>
            </>
          )
        }}
      </QueryState>
    </ScrollBody>
  )
}

export default function PayablesScreen(): ReactElement {
  const [showsShares, setShowsShares] = useState(false)
  const shares = useUnsettledSharesInfiniteQuery({ limit: 100 })
  const count = shares.data?.pages[0]?.items.length
  const sides = [
    { value: false, label: 'Workers' },
    { value: true, label: 'Residents’ shares', count }
  ]
  return (
    <Screen title="To pay" scroll={false} className="pt-3">
      {(showsShares || !!count) && (
        <View className="px-4 pb-2">
          <Segments label="Who" options={sides} value={showsShares} onChange={setShowsShares} />
        </View>
      )}
      {showsShares ? (
        <EndlessList
          ruled
          query={shares}
          skeleton="rows"
          empty={NO_SHARES}
          header={
            !!count && <Text variant="detail">Residents owe you these. Open one to settle it.</Text>
          }
          renderItem={(share) => <ShareRow share={share} />}
        />
      ) : (
        <Workers />
      )}
    </Screen>
  )
}
