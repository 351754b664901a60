export const sync = {
  fileMissing: "The file is no longer on this phone.",
  error: {
    offline: "No connection to the server. Try again when you have signal.",
    serverFault: "The server has a problem. Try again in a moment.",
    diskFull: "This phone's storage is full. Free some space and try again.",
    appFault: "Something went wrong. Try again.",
  },
};
