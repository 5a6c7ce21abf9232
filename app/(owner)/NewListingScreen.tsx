import type { ReactElement } from 'react'

import { Editor } from '@/components/listings/editor/Editor'

export default function NewListingScreen(): ReactElement {
  return <Editor />
}
