export const ppeFile = {};
