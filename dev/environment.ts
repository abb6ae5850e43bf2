/** Expo's global declarations type every value of `process.env` as `any`. */
export const environment: NodeJS.Dict<string> = process.env;
