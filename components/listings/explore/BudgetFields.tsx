import Slider from '@react-native-community/slider'
import sortedIndex from 'lodash/sortedIndex'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { RupeeField, type TypedAmount } from '@/components/common/RupeeField'
import { Text } from '@/components/common/Text'
import { colors, sizes } from '@/constants/theme'
import { formatRupees, rupees } from '@/contract/money'
import type { Budget, BudgetErrors } from '@/lib/listings/search'

/** Close together where most rents are. The first and the last mean no limit. */
const STOPS = [0, 3, 5, 6, 8, 10, 12, 15, 18, 20, 25, 30, 35, 40, 50, 60, 75, 100, 150, 250, 500]
  .map((thousands) => rupees(thousands * 1000))
  .concat(Infinity)
const LAST_STOP = STOPS.length - 1

interface SliderProps {
  label: string
  amount: number
  onChange: (amount: number) => void
}

function RentSlider({ label, amount, onChange }: SliderProps): ReactElement {
  const stop = sortedIndex(STOPS, amount)
  return (
    <View className="flex-row items-center gap-2">
      <Text variant="detail" className="min-w-12">
        {label}
      </Text>
      <Slider
        aria-label={`Rent ${label.toLowerCase()}`}
        aria-valuemin={0}
        aria-valuemax={LAST_STOP}
        aria-valuenow={stop}
        aria-valuetext={amount > 0 && amount < Infinity ? formatRupees(amount) : 'No limit'}
        tapToSeek
        step={1}
        maximumValue={LAST_STOP}
        value={stop}
        // It also reports a stop that it was moved to, which must not round a typed amount.
        onValueChange={(next) => next !== stop && onChange(STOPS[next] ?? amount)}
        thumbTintColor={colors.ink}
        minimumTrackTintColor={colors.ink}
        maximumTrackTintColor={colors.line}
        style={{ flex: 1, height: sizes.touchTarget }}
      />
    </View>
  )
}

export type TypedBudget = Record<keyof Budget, TypedAmount>

/** Unreadable text becomes NaN, which the budget's check refuses. */
export const readBudget = ({ minRent, maxRent }: TypedBudget): Budget => ({
  minRent: typeof minRent === 'string' ? NaN : minRent,
  maxRent: typeof maxRent === 'string' ? NaN : maxRent
})

interface Props {
  budget: TypedBudget
  errors: BudgetErrors
  onChange: (budget: Partial<TypedBudget>) => void
}

const limitOf = (amount: number): number | null => (amount > 0 && amount < Infinity ? amount : null)

export function BudgetFields({ budget, errors, onChange }: Props): ReactElement {
  const { minRent, maxRent } = readBudget(budget)
  const [min, max] = [minRent || 0, maxRent || Infinity]
  const slideTo = (low: number, high: number): void =>
    onChange({ minRent: limitOf(low), maxRent: limitOf(high) })

  return (
    <View>
      <View className="flex-row gap-3 pb-2">
        <RupeeField
          label="Minimum"
          placeholder="Any"
          value={budget.minRent}
          error={errors.minRent}
          onChange={(amount) => onChange({ minRent: amount })}
          className="flex-1"
        />
        <RupeeField
          label="Maximum"
          placeholder="Any"
          value={budget.maxRent}
          error={errors.maxRent}
          onChange={(amount) => onChange({ maxRent: amount })}
          className="flex-1"
        />
      </View>
      <RentSlider
        label="From"
        amount={min}
        onChange={(amount) => amount < Infinity && slideTo(amount, Math.max(amount, max))}
      />
      <RentSlider
        label="Up to"
        amount={max}
        onChange={(amount) => amount > 0 && slideTo(Math.min(amount, min), amount)}
      />
    </View>
  )
}
