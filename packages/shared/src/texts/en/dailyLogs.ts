export const dailyLogs = {};
