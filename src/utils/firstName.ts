/** The name to greet someone by, past any emoji, initial or title such as "Dra." before it. */
export const firstNameOf = (name: string): string =>
  name.split(/\s+/).find(word => /\p{L}/u.test(word) && !word.endsWith('.')) ??
  name;
