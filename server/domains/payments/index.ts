export { paymentPath } from './checkout'
export { listFailedRefunds, settleRefund, type FailedRefund } from './failed-refunds'
export { findPayment } from './queries'
export { payments } from './routes'
