export const admin = {
  file: {
    empty: "“{{name}}” is empty.",
    tooLarge: "“{{name}}” is larger than {{megabytes}} MB.",
  },
} as const;
