export const LINK_ENDED = {
  icon: 'link-outline',
  title: 'This link no longer works',
  message: 'The home may have been let. Ask whoever sent it for a new link.'
} as const
