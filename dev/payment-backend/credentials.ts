/** The settings with which the API and the fake payment backend authenticate each other. */
export const PAYMENT_BACKEND_CREDENTIALS = {
  PAYMENT_BACKEND_API_KEY: 'local-api-key',
  PAYMENT_CALLBACK_SECRET: `whsec_${Buffer.from('local-callback-secret-for-development').toString('base64')}`,
};
