export const ticketNotices = {}
