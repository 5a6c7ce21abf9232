/** The least that a real server needs. Nothing listens at these addresses. */
export const realEnvironment = {
  DATABASE_URL: 'postgres://127.0.0.1:1/rental',
  DATA_DIR: '.cache/real-server',
  PUBLIC_URL: 'https://rent.example',
  SIGNING_SECRET: 'a secret that only these tests ever use',
  RAZORPAY_KEY_ID: 'rzp_test_key',
  RAZORPAY_KEY_SECRET: 'razorpay-key-secret',
  RAZORPAY_WEBHOOK_SECRET: 'razorpay-webhook-secret',
  SMTP_URL: 'smtp://127.0.0.1:1',
  MAIL_FROM: 'Rentals <codes@rent.example>',
  SMS_URL: 'http://127.0.0.1:1/sms'
}
