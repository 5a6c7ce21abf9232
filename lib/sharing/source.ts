/** The draft that says by which kind of link a tenant reached a listing, until they ask to visit it. */
export const sourceDraftKey = (propertyId: string): string => `visit-source:${propertyId}`
