/** Every text colour keeps a contrast of 4.5 on white, on `surface` and on its own soft ground. */
export const colors = {
  white: '#ffffff',
  ink: '#353949',
  night: '#14161f',
  muted: '#5c6474',
  outline: '#878e9c',
  line: '#e5e7eb',
  surface: '#f3f4f6',
  lamp: '#f9c45c',
  link: '#1d5bd6',
  info: '#1d4fbf',
  'info-soft': '#e6eeff',
  success: '#16693b',
  'success-soft': '#e1f5e8',
  warning: '#8a4b05',
  'warning-soft': '#fef1d6',
  danger: '#bb1f24',
  'danger-soft': '#fde9e9',
  accent: '#6534c4',
  'accent-soft': '#f0e9fe'
} as const
export type ColorName = keyof typeof colors

/** The palette of statuses and urgency. A tone always comes with a word or an icon. */
export const tones = {
  neutral: { text: 'muted', ground: 'surface' },
  info: { text: 'info', ground: 'info-soft' },
  success: { text: 'success', ground: 'success-soft' },
  warning: { text: 'warning', ground: 'warning-soft' },
  danger: { text: 'danger', ground: 'danger-soft' },
  accent: { text: 'accent', ground: 'accent-soft' }
} as const satisfies Record<string, { text: ColorName; ground: ColorName }>
export type Tone = keyof typeof tones

export const shadows = {
  floating: '0 4px 20px rgba(20, 22, 31, 0.18)',
  raised: '0 1px 3px rgba(20, 22, 31, 0.16)'
} as const

export const sizes = {
  gutter: 16,
  touchTarget: 44,
  tabBarHeight: 64,
  tabBarMargin: 10
} as const
