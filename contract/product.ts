/** What people read in the app, in codes and at the checkout. */
export const PRODUCT_NAME = 'Rental Platform'
