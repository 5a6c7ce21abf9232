import { standardSchemaResolver } from '@hookform/resolvers/standard-schema'
import cloneDeep from 'lodash/cloneDeep'
import has from 'lodash/has'
import isUndefined from 'lodash/isUndefined'
import mapValues from 'lodash/mapValues'
import omit from 'lodash/omit'
import omitBy from 'lodash/omitBy'
import { useEffect, useEffectEvent, useRef, useState } from 'react'
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type PathValue,
  type UseFormReturn
} from 'react-hook-form'
import type { z } from 'zod'

import { isApiError } from '@/lib/api/errors'
import { changedFields, editsOf, stillStanding, type Edits } from '@/lib/forms/edits'
import { firstMessage } from '@/lib/forms/errors'
import { acceptDraft, draftAccepted, holdDraft } from '@/lib/forms/sending'
import { discardDraft, readDraft, saveDraft } from '@/lib/offline/drafts'

import { settled, useAction } from './useAction'
import { useRefusalInView } from './useRefusalInView'

interface Options<Values extends FieldValues> {
  schema: z.ZodType<unknown, Values>
  /** Fields that the person has not changed follow these as they change. */
  defaultValues: DefaultValues<NoInfer<Values>>
  /** The defaults are a saved record, so a later save of a field wins over a draft's edit of it. */
  editsRecord?: boolean
  /** False while the form's sheet is closed, when what was typed counts as a draft. */
  visible?: boolean
  /** Keeps the changed fields on the device until the form has been accepted. */
  draftKey?: string
  /** Gets the values as typed, as the server's schema expects them. An edit sends only `changes`. */
  onSubmit: (values: NoInfer<Values>, changes: Partial<NoInfer<Values>>) => unknown
}

export type ApiForm<Values extends FieldValues> = UseFormReturn<Values> & {
  submit: () => Promise<void>
  submitting: boolean
  /** Forgets the draft and returns to the default values. */
  discard: () => void
  /** Brings the errors into view, for a check that the form makes outside `submit`. */
  showRefusal: (message: string) => void
}

function restore(draftKey: string | undefined, saved: FieldValues | null): FieldValues {
  const edits = (draftKey && readDraft<Edits>(draftKey)) || {}
  return saved ? stillStanding(edits, saved) : omit(edits, '$before')
}

/** A form checked by a contract schema, which shows the server's refusals beside their fields. */
export function useApiForm<Values extends FieldValues>({
  schema,
  defaultValues,
  editsRecord = false,
  visible = true,
  draftKey,
  onSubmit
}: Options<Values>): ApiForm<Values> {
  const [opensWith] = useState(() => ({
    ...defaultValues,
    ...restore(draftKey, editsRecord ? defaultValues : null)
  }))
  const form = useForm<Values>({
    resolver: standardSchemaResolver(schema, undefined, { raw: true }),
    defaultValues: opensWith
  })
  const { subscribe, control } = form
  const defaults = useRef(defaultValues as Partial<Values>)
  const touched = useRef(new Set<string>())
  const isFollowing = useRef(false)
  const showRefusal = useRefusalInView()

  const keepDraft = useEffectEvent((): void => {
    if (draftKey) saveDraft(draftKey, editsOf(cloneDeep(form.getValues()), defaults.current))
  })
  const noteEdit = useEffectEvent((name?: string): void => {
    if (!name || isFollowing.current) return
    touched.current.add(name.replace(/\..*/, ''))
    if (draftKey) holdDraft(draftKey, control)
    keepDraft()
  })
  const followDefaults = useEffectEvent((): void => {
    const before = defaults.current
    const edited = changedFields(form.getValues(), before)
    defaults.current = defaultValues as Partial<Values>
    isFollowing.current = true
    for (const [name, value] of Object.entries(changedFields(defaults.current, before))) {
      const isKept = name in edited && (!editsRecord || touched.current.has(name))
      if (!isKept) form.setValue(name as Path<Values>, value as PathValue<Values, Path<Values>>)
    }
    isFollowing.current = false
    if (draftKey && readDraft(draftKey)) keepDraft()
  })
  const forgetAccepted = useEffectEvent((accepted: { draftKey: string; sender: object }): void => {
    if (accepted.draftKey === draftKey && accepted.sender !== control) discard()
  })

  const defaultsJson = JSON.stringify(defaultValues)
  useEffect(() => touched.current.clear(), [visible])
  useEffect(() => followDefaults(), [defaultsJson])
  useEffect(() => draftAccepted.listen((accepted) => forgetAccepted(accepted)), [])
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ name }) => noteEdit(name) }),
    [subscribe]
  )

  /** Gives the refusal that it has put beside a field, and throws any other. */
  async function send(values: Values): Promise<string | undefined> {
    try {
      if (draftKey) holdDraft(draftKey, control)
      await settled(onSubmit(values, changedFields(values, defaults.current)))
      touched.current.clear()
      if (draftKey) acceptDraft(draftKey, control)
    } catch (error) {
      const refused = Object.entries((isApiError(error) && error.fields) || {})
      const shown = refused.filter(([name]) => has(values, name))
      for (const [name, message] of shown) {
        form.setError(name as Path<Values>, { message }, { shouldFocus: true })
      }
      if (shown.length === 0 || shown.length < refused.length) throw error
      return shown[0]?.[1]
    }
  }

  async function submit(): Promise<void> {
    let refusal: string | undefined
    await form.handleSubmit(
      async (values) => (refusal = await send(values)),
      (errors) => (refusal = firstMessage(errors))
    )()
    if (refusal) showRefusal(refusal)
  }

  function discard(): void {
    // A field with no default would fall back to the draft that it was mounted with.
    const blank = mapValues(form.getValues(), () => null)
    form.reset({ ...blank, ...omitBy(defaults.current, isUndefined) } as Values)
    touched.current.clear()
    if (draftKey) discardDraft(draftKey)
  }

  const { run, pending } = useAction(submit)
  return { ...form, submit: run, submitting: pending, discard, showRefusal }
}
