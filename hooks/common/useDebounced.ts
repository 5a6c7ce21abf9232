import debounce from 'lodash/debounce'
import { useEffect, useMemo, useState } from 'react'

/** Follows a value once it has stopped changing, such as the text of a search box. */
export function useDebounced<Value>(value: Value, milliseconds = 300): Value {
  const [settled, setSettled] = useState(value)
  const settle = useMemo(() => debounce(setSettled, milliseconds), [milliseconds])
  useEffect(() => {
    settle(value)
    return settle.cancel
  }, [settle, value])
  return settled
}
