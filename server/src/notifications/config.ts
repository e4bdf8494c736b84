export const pushConfigShape = {};
