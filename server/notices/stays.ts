export const stayNotices = {}
