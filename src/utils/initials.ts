const PARTICLES = /^(de|del|la|las|los|da|das|do|dos|y|e)$/;

export const initialsOf = (name: string): string =>
  name
    .split(/\s/)
    .filter(word => !PARTICLES.test(word))
    .flatMap(word => word.match(/\p{L}/u) ?? [])
    .slice(0, 2)
    .join('')
    .toUpperCase();
