import compact from 'lodash/compact'
import type { ComponentProps, ReactElement } from 'react'

import { Row, Rows } from '@/components/common/Row'
import { Sheet } from '@/components/common/Sheet'

import type { Showing } from './types'

export type MenuItem = ComponentProps<typeof Row> & { onPress: () => unknown }

interface Props extends Showing {
  title: string
  /** False for one that is not on offer. */
  items: (MenuItem | false)[]
}

export const MenuSheet = ({ items, ...sheet }: Props): ReactElement => (
  <Sheet {...sheet}>
    <Rows>
      {compact(items).map((item) => (
        <Row
          key={item.title}
          {...item}
          trailing={null}
          onPress={() => {
            sheet.onClose()
            return item.onPress()
          }}
        />
      ))}
    </Rows>
  </Sheet>
)
