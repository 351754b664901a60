export const siteWalks = {};
