import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react'
import { useWatch, type Control, type FieldValues } from 'react-hook-form'

import { Button } from '@/components/common/Button'
import { PhotoPicker } from '@/components/common/PhotoPicker'
import { Fact } from '@/components/common/Row'
import { Section } from '@/components/common/Section'
import { Text } from '@/components/common/Text'
import { formatRupees } from '@/contract/money'
import type { PhotoDraft } from '@/hooks/common/usePhotoDraft'

import { CostFields, type TypedCosts } from '../CostFields'
import { HighBill } from '../quotes/QuoteCard'

interface Props<Values extends FieldValues> {
  form: { control: Control<Values> }
  photos: PhotoDraft
  approvedAmount?: number | null
  /** The price that the bill starts from. */
  quoted: number | null
  setLabour: (amount: number | null) => void
}

const amountOf = (typed: unknown): number => (typeof typed === 'number' ? typed : 0)

/** The paper bill has a place of its own, since the tenant sees the before and after photos. */
export function Bill<Values extends FieldValues & TypedCosts>({
  form,
  photos,
  approvedAmount,
  quoted,
  setLabour
}: Props<Values>): ReactElement {
  const typed = useWatch({ control: form.control }) as TypedCosts
  const costs = { partsCost: amountOf(typed.partsCost), labourCost: amountOf(typed.labourCost) }
  const total = costs.partsCost + costs.labourCost
  const [wantsPhotos, setWantsPhotos] = useState(false)

  // A quote is the whole price, so parts come out of it until the labour is changed by hand.
  const earlierParts = useRef(costs.partsCost)
  const keepToQuote = useEffectEvent((parts: number): void => {
    const restOf = (cost: number): number => Math.max(0, (quoted ?? 0) - cost)
    const followsQuote = !!quoted && (typed.labourCost ?? 0) === restOf(earlierParts.current)
    if (followsQuote && parts !== earlierParts.current) setLabour(restOf(parts) || null)
    earlierParts.current = parts
  })
  useEffect(() => keepToQuote(costs.partsCost), [costs.partsCost])

  return (
    <Section ruled title="Bill">
      <CostFields form={form} />
      {total > 0 && <Fact strong label="Total" value={formatRupees(total)} />}
      <HighBill {...costs} approvedAmount={approvedAmount} />
      {wantsPhotos || photos.photos.length > 0 ? (
        <PhotoPicker draft={photos} label="Photo of the bill" />
      ) : (
        <Button
          variant="soft"
          icon="receipt-outline"
          label="Add a photo of the bill"
          onPress={() => setWantsPhotos(true)}
        />
      )}
      <Text variant="detail">Tenants never see the bill.</Text>
    </Section>
  )
}
