export { forgetNotifications, forgetNotificationsOf, linkAbout } from './forget'
export { notifications } from './routes'
