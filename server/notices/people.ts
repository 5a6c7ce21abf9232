export const peopleNotices = {}
