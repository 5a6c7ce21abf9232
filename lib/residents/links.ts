const at = (path: string, propertyId?: string): string =>
  propertyId ? `${path}?propertyId=${propertyId}` : path

export const residentsLink = (propertyId?: string): string => at('/residents', propertyId)

export const addResidentLink = (propertyId?: string): string => at('/residents/new', propertyId)

export const importLink = (propertyId?: string): string => at('/residents/import', propertyId)

export const residentLink = (id: string): string => `/residents/${id}`
