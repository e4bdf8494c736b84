export const sharingConfigShape = {};
