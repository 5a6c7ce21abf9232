import { sharePdf, shareText } from '@/lib/device/share'
import { posterPage } from '@/lib/poster'

export interface BuildingLink {
  propertyTitle: string
  url: string
}

export const posterOf = ({ propertyTitle, url }: BuildingLink): string =>
  posterPage({
    name: `Join ${propertyTitle}`,
    above: 'For residents of',
    title: propertyTitle,
    lead: 'Something broken? Report it from your phone.',
    steps: ['Confirm your phone number.', 'Report problems, follow repairs and read notices.'],
    url
  })

export const sharePoster = (link: BuildingLink): Promise<void> =>
  sharePdf({ name: 'join-poster.pdf', html: posterOf(link) })

export const shareJoinLink = ({ propertyTitle, url }: BuildingLink): Promise<void> =>
  shareText(
    `Do you live at ${propertyTitle}? Join with your phone number to report problems, follow repairs and read notices:\n${url}`
  )
