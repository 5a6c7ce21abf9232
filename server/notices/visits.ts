export const visitNotices = {}
