export interface Signal<Value> {
  emit: (value: Value) => void
  /** Returns the function that stops listening. */
  listen: (listener: (value: Value) => void) => () => void
}

export function createSignal<Value = void>(): Signal<Value> {
  const listeners = new Set<(value: Value) => void>()
  return {
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
    listen(listener) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    }
  }
}
