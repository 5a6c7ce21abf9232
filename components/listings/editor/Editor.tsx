import type { ReactElement } from 'react'

import { Button, ButtonRow } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import { ConfirmDialog } from '@/components/common/ConfirmDialog'
import { Screen } from '@/components/common/Screen'
import type { Property } from '@/contract/properties'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { useListingEditor } from '@/hooks/listings/useListingEditor'

import { AddressFields } from './AddressFields'
import { FactsFields } from './FactsFields'
import { PublishFields } from './PublishFields'

function ResumedNote({ onDiscard }: { onDiscard: () => void }): ReactElement {
  const question = useDisclosure()
  return (
    <Callout icon="time" title="Picked up where you left off" message="This is not saved yet.">
      <Button
        small
        variant="link"
        label="Discard and start again"
        onPress={question.open}
        className="-my-2 -ml-2 self-start"
      />
      <ConfirmDialog
        {...question}
        danger
        title="Discard your unsaved work?"
        confirmLabel="Discard"
        cancelLabel="Keep it"
        onConfirm={onDiscard}
      />
    </Callout>
  )
}

export function Editor({ listing }: { listing?: Property }): ReactElement {
  const editor = useListingEditor(listing)
  const { form, step } = editor
  const frame = { title: listing ? 'Edit listing' : 'New listing', onBack: editor.back }

  // Each step has its own key, so that it opens scrolled to the top.
  return step === 1 ? (
    <Screen
      key={step}
      {...frame}
      subtitle="Step 1 of 2 · Details"
      footer={<Button label="Next" onPress={editor.next} />}>
      {editor.resumed && <ResumedNote onDiscard={editor.startAgain} />}
      <FactsFields form={form} />
      <AddressFields form={form} verified={!!listing?.verified} />
    </Screen>
  ) : (
    <Screen
      key={step}
      {...frame}
      subtitle="Step 2 of 2 · Photos and more"
      offlineReason="Reconnect to save. Your work is kept on this device."
      footer={
        <ButtonRow>
          <Button variant="outline" label="Previous" onPress={editor.back} />
          <Button needsNetwork label="Save listing" onPress={form.submit} />
        </ButtonRow>
      }>
      <PublishFields editor={editor} />
    </Screen>
  )
}
