import { standardSchemaResolver } from '@hookform/resolvers/standard-schema'
import cloneDeep from 'lodash/cloneDeep'
import has from 'lodash/has'
import mapValues from 'lodash/mapValues'
import { useEffect } from 'react'
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn
} from 'react-hook-form'
import type { z } from 'zod'

import { isApiError } from '@/lib/api/errors'
import { discardDraft, readDraft, saveDraft } from '@/lib/offline/drafts'

import { settled, useAction } from './useAction'

interface Options<Values extends FieldValues> {
  schema: z.ZodType<unknown, Values>
  defaultValues: DefaultValues<NoInfer<Values>>
  /** Keeps what is typed on the device until the form has been accepted. */
  draftKey?: string
  /** Gets the values as typed, which is what the server's copy of the schema expects. */
  onSubmit: (values: NoInfer<Values>) => unknown
}

export type ApiForm<Values extends FieldValues> = UseFormReturn<Values> & {
  submit: () => Promise<void>
  submitting: boolean
  /** Forgets the draft and returns to the default values. */
  discard: () => void
}

/** A form checked by a contract schema, which shows the server's refusals beside their fields. */
export function useApiForm<Values extends FieldValues>({
  schema,
  defaultValues,
  draftKey,
  onSubmit
}: Options<Values>): ApiForm<Values> {
  const form = useForm<Values>({
    resolver: standardSchemaResolver(schema, undefined, { raw: true }),
    defaultValues: { ...defaultValues, ...(draftKey && readDraft<Partial<Values>>(draftKey)) }
  })
  const { subscribe } = form

  useEffect(() => {
    if (!draftKey) return
    return subscribe({
      formState: { values: true },
      callback: ({ values, name }) => {
        if (name) saveDraft(draftKey, cloneDeep(values))
      }
    })
  }, [subscribe, draftKey])

  async function send(values: Values): Promise<void> {
    try {
      await settled(onSubmit(values))
      if (draftKey) discardDraft(draftKey)
    } catch (error) {
      const refused = Object.entries((isApiError(error) && error.fields) || {})
      const shown = refused.filter(([name]) => has(values, name))
      for (const [name, message] of shown) {
        form.setError(name as Path<Values>, { message }, { shouldFocus: true })
      }
      if (shown.length === 0 || shown.length < refused.length) throw error
    }
  }

  function discard(): void {
    // A field with no default would fall back to the draft that it was mounted with.
    form.reset({ ...mapValues(form.getValues(), () => null), ...defaultValues })
    if (draftKey) discardDraft(draftKey)
  }

  const { run, pending } = useAction(() => form.handleSubmit(send)())
  return { ...form, submit: run, submitting: pending, discard }
}
