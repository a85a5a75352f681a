/** The first letters of a person's first and last name. */
export function initials(name: string): string {
  const [first, ...others] = name.normalize().trim().split(/\s+/);
  return [first, others.pop()]
    .map((word) => Array.from(word ?? '')[0] ?? '')
    .join('')
    .toUpperCase();
}
