const at = (propertyId?: string): string => (propertyId ? `?propertyId=${propertyId}` : '')

export const noticesLink = (propertyId?: string): string => `/notices${at(propertyId)}`

export const newNoticeLink = (propertyId?: string): string => `/notices/new${at(propertyId)}`

export const editNoticeLink = (id: string): string => `/notices/${id}/edit`
