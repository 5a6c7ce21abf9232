import type { ReactElement } from 'react'
import { z } from 'zod'

import { Button } from '@/components/common/Button'
import { FormText } from '@/components/common/FormFields'
import { Row } from '@/components/common/Row'
import { Sheet } from '@/components/common/Sheet'
import { personName } from '@/contract/accounts'
import { useApiForm } from '@/hooks/common/useApiForm'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { useUpdateMeMutation } from '@/lib/api/account'

const schema = z.object({ name: personName })

export function NameRow({ name }: { name: string }): ReactElement {
  const sheet = useDisclosure()
  const [updateMe] = useUpdateMeMutation()
  const form = useApiForm({
    schema,
    defaultValues: { name },
    onSubmit: (values) => updateMe(values).unwrap().then(sheet.onClose)
  })
  function edit(): void {
    form.reset({ name })
    sheet.open()
  }
  return (
    <>
      <Row icon="person-outline" title="Name" detail={name} onPress={edit} />
      <Sheet
        {...sheet}
        title="Your name"
        offlineReason="Reconnect to change your name."
        footer={<Button needsNetwork label="Save" onPress={form.submit} />}>
        <FormText
          form={form}
          name="name"
          label="Full name"
          autoComplete="name"
          autoCapitalize="words"
          onSubmitEditing={form.submit}
        />
      </Sheet>
    </>
  )
}
