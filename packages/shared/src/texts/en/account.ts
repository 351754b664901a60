export const account = {
  expired: "Your session has ended. Sign in again; your unsent work is kept.",
};
