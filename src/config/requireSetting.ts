/** Expo inlines `process.env.NAME` only where it is written out, so the caller passes the value. */
export function requireSetting(name: string, value: string | undefined): string {
  if (!value) {
    throw new Error(`${name} is not set: copy .env.example to .env and fill it in`);
  }
  return value;
}
