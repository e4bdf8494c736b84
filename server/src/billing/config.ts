export const billingConfigShape = {};
