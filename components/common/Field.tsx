import { NavigationContext } from '@react-navigation/native'
import {
  useContext,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
  type RefObject
} from 'react'
import { View } from 'react-native'

import { fieldsInError, type FieldInError } from '@/hooks/common/useRefusalInView'
import { cn } from '@/utils/classes'

import { RevealContext } from './Scroller'
import { Text } from './Text'

export interface FieldProps {
  label: string
  hint?: string
  error?: string
  className?: string
}

/** While it shows an error, a refused form can scroll to the view that takes the result. */
function useErrorMarker(hasError: boolean): RefObject<View | null> {
  const view = useRef<View>(null)
  const navigation = useContext(NavigationContext)
  const reveal = useContext(RevealContext)
  useEffect(() => {
    if (!hasError) return
    const field: FieldInError = {
      isInFront: () => navigation?.isFocused() ?? true,
      measureTop: () =>
        new Promise((give) => view.current?.measureInWindow((_x, top) => give(top))),
      reveal: () => reveal(view.current)
    }
    fieldsInError.add(field)
    return () => void fieldsInError.delete(field)
  }, [hasError, navigation, reveal])
  return view
}

/** A label above any control, and its hint or error beneath. */
export function Field({
  label,
  hint,
  error,
  className,
  children
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View ref={useErrorMarker(!!error)} className={cn('gap-2', className)}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text variant="detail" tone="danger" role="alert">
          {error}
        </Text>
      ) : (
        !!hint && <Text variant="detail">{hint}</Text>
      )}
    </View>
  )
}

export const fieldBox = (state: { active: boolean; invalid: boolean }): string =>
  cn(
    'min-h-14 flex-row items-center gap-2.5 rounded-2xl border border-outline bg-white px-4',
    state.active && 'border-2 border-ink px-[15px]',
    state.invalid && 'border-danger'
  )
