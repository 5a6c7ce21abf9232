export { accountFor, contactKind, holderOf } from './holders'
export { accountErased, becameStaff } from './hooks'
export { lockPeople } from './locks'
export { DELETED_NAME, readPerson, updatePerson, updatePersonIf } from './queries'
