/** The length that the server's limits count: an emoji outside the basic plane is one, not two. */
export function countCodePoints(text: string) {
  return [...text].length;
}

export function containsUrdu(text: string) {
  return /[\u0600-\u06FF]/.test(text);
}

/** Keeps `text` in left-to-right order inside right-to-left text. */
export function isolateLtr(text: string) {
  return `\u2066${text}\u2069`;
}

export function getFirstName(name: string) {
  return name.trim().replace(/\s.*/s, '');
}

/** The first letters of the first and last word; one letter in Urdu, where two would join. */
export function getInitials(name: string) {
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0] ?? '');
  return containsUrdu(name) ? first : (first + (others.at(-1) ?? '')).toUpperCase();
}
