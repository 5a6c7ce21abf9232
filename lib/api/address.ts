import { originOfServer } from '@/lib/device/serverOrigin'

export const API_URL = originOfServer().replace(/\/+$/, '')

/** The server may know itself by another name than the one this device reaches it by. */
export const onOurServer = (url: string): string => API_URL + url.replace(/^https?:\/\/[^/]+/, '')
