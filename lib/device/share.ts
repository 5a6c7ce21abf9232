import { Directory, File, Paths } from 'expo-file-system'
import * as Print from 'expo-print'
import * as Sharing from 'expo-sharing'
import { Share } from 'react-native'

import { readyToHandOver } from './handOver'

export interface TextFile {
  /** With its extension, such as `report-2027-01.csv`. */
  name: string
  mimeType: string
  content: string
}

const outbox = (): Directory => new Directory(Paths.cache, 'shared')

function fileToShare(name: string): File {
  const file = new File(outbox(), name)
  file.create({ intermediates: true, overwrite: true })
  return file
}

async function offer(file: File, type: Sharing.SharingOptions): Promise<void> {
  await readyToHandOver()
  await Sharing.shareAsync(file.uri, { ...type, dialogTitle: file.name })
}

export async function shareText(message: string): Promise<void> {
  await readyToHandOver()
  await Share.share({ message })
}

export async function shareFile({ name, mimeType, content }: TextFile): Promise<void> {
  const file = fileToShare(name)
  file.write(content)
  await offer(file, { mimeType })
}

/** `html` is printed as it is: escape whatever users wrote. */
export async function sharePdf({ name, html }: { name: string; html: string }): Promise<void> {
  const printed = await Print.printToFileAsync({ html })
  const file = fileToShare(name)
  await new File(printed.uri).move(file, { overwrite: true })
  await offer(file, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' })
}

export function eraseSharedFiles(): void {
  if (outbox().exists) outbox().delete()
}
