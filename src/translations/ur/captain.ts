import type { captain as english } from '../en/captain';

export const captain: typeof english = {};
