import * as Leaflet from 'leaflet'

import { colors } from '@/constants/theme'

import { HERE_DOT, MARKER, PIN_TARGET, PIN_TEXT, type PinLook } from '../pinLooks'

const RESET = {
  display: 'flex',
  boxSizing: 'border-box',
  padding: 0,
  border: '0 solid',
  background: 'none',
  fontFamily: 'system-ui, sans-serif',
  whiteSpace: 'nowrap'
}
const CENTRED = { position: 'absolute', transform: 'translate(-50%, -50%)' }

function styled(tag: 'button' | 'span', style: Record<string, string | number>): HTMLElement {
  const element = document.createElement(tag)
  for (const [name, value] of Object.entries({ ...RESET, ...style })) {
    Object.assign(element.style, { [name]: typeof value === 'number' ? `${value}px` : value })
  }
  return element
}

const centredIcon = (html: HTMLElement): Leaflet.DivIcon =>
  Leaflet.divIcon({ html, className: '', iconSize: [0, 0] })

export function pinIcon({ text, label, isSelected, color, bubble }: PinLook): Leaflet.DivIcon {
  const face = styled('span', { ...bubble, ...PIN_TEXT, color })
  face.textContent = text
  const button = styled('button', { ...PIN_TARGET, ...CENTRED, cursor: 'pointer' })
  button.ariaLabel = label
  button.ariaPressed = String(isSelected)
  button.append(face)
  return centredIcon(button)
}

export function hereIcon(): Leaflet.DivIcon {
  const dot = styled('span', { ...HERE_DOT, ...CENTRED })
  dot.role = 'img'
  dot.ariaLabel = 'You are here'
  return centredIcon(dot)
}

export function markerIcon(): Leaflet.DivIcon {
  const { label, width, height, outline, house } = MARKER
  return Leaflet.divIcon({
    className: '',
    iconSize: [width, height],
    iconAnchor: [width / 2, height],
    html: `<svg role="img" aria-label="${label}" width="${width}" height="${height}">
      <path d="${outline}" fill="${colors.ink}" stroke="${colors.white}" stroke-width="2"/>
      <path d="${house}" fill="${colors.lamp}"/>
    </svg>`
  })
}
