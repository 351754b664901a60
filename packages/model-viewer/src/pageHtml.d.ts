// Declared here so that types can be checked before build.ts has run.

/** The whole page, with its script inline. */
export const modelPageHtml: string;
