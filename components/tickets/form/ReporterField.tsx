import { useState, type ReactElement } from 'react'
import { Keyboard, View } from 'react-native'

import { Avatar } from '@/components/common/Avatar'
import { Field } from '@/components/common/Field'
import { IconButton } from '@/components/common/IconButton'
import { Row, Rows } from '@/components/common/Row'
import { SearchBox } from '@/components/common/SearchBox'
import { Text } from '@/components/common/Text'
import { formatPhone } from '@/contract/contacts'
import type { Resident } from '@/contract/residents'
import { placeLabel } from '@/contract/tickets/wording'
import { useDebounced } from '@/hooks/common/useDebounced'
import { useResidentsInfiniteQuery } from '@/lib/api/residents'

const MAX_MATCHES = 6

/** The number tells two residents of one name apart. */
const detailOf = ({ propertyTitle, room, phone }: Resident): string =>
  [placeLabel(propertyTitle, room), phone && formatPhone(phone)].filter(Boolean).join('\n')

interface SearchProps {
  onChoose: (resident: Resident) => void
}

function Matches({ q, onChoose }: SearchProps & { q: string }): ReactElement {
  const query = useResidentsInfiniteQuery({ q, limit: MAX_MATCHES })
  const page = query.data?.pages[0]
  const note = (text: string): ReactElement => (
    <Text variant="detail" role="status">
      {text}
    </Text>
  )
  if (query.error) return note('Residents cannot be searched just now. Check your connection.')
  if (!page) return note('Searching…')
  if (!page.items.length) return note('No resident has that name, room or number.')
  return (
    <>
      <Rows>
        {page.items.map((resident) => (
          <Row
            key={resident.id}
            leading={<Avatar name={resident.name} />}
            title={resident.name}
            detail={detailOf(resident)}
            trailing={null}
            onPress={() => {
              Keyboard.dismiss()
              onChoose(resident)
            }}
          />
        ))}
      </Rows>
      {!!page.nextCursor && note('There are more. Keep typing to find them.')}
    </>
  )
}

function Search({ onChoose }: SearchProps): ReactElement {
  const [typed, setTyped] = useState('')
  const q = useDebounced(typed.trim())
  return (
    <>
      <SearchBox label="Resident’s name, room or number" value={typed} onChangeText={setTyped} />
      {!!typed.trim() && !!q && <Matches q={q} onChoose={onChoose} />}
    </>
  )
}

interface Props {
  isChosen: boolean
  /** Missing while the one that a draft or a link names is being read. */
  resident: Resident | undefined
  onChange: (resident: Resident | null) => void
  error?: string
}

/** The resident who phoned or came to the desk. */
export const ReporterField = ({ isChosen, resident, onChange, error }: Props): ReactElement => (
  <Field label="Reported by (optional)" error={error}>
    {isChosen ? (
      <View className="rounded-2xl bg-surface pl-3 pr-1">
        <Row
          title={resident?.name ?? 'A resident'}
          detail={resident && detailOf(resident)}
          trailing={
            <IconButton icon="close" label="Remove this resident" onPress={() => onChange(null)} />
          }
        />
      </View>
    ) : (
      <Search onChoose={onChange} />
    )}
  </Field>
)
