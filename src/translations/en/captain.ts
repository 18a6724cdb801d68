export const captain = {};
