import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { EmptyState } from '@/components/common/EmptyState'
import { ScrollBody } from '@/components/common/Screen'
import type { Conversation } from '@/contract/chat'
import { useDraft } from '@/hooks/common/useDraft'
import { composerKey } from '@/lib/chat/sending'

const OPENERS = ['Is it still available?', 'What does the rent include?']

/** A conversation with no messages. A tenant is offered a first one, to edit or send. */
export function Greeting({ conversation }: { conversation: Conversation }): ReactElement {
  const { id, other, ownerId } = conversation
  const [typed, type] = useDraft(composerKey(id), '')
  return (
    <ScrollBody aboveFooter>
      <EmptyState icon="chatbubbles-outline" title={`Say hello to ${other.name}`} />
      {other.id === ownerId && !typed && (
        <View className="items-end gap-2">
          {OPENERS.map((text) => (
            <Button key={text} small variant="outline" label={text} onPress={() => type(text)} />
          ))}
        </View>
      )}
    </ScrollBody>
  )
}
