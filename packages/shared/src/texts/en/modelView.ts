export const modelView = {};
