export const any = (list, pick) => list[pick % list.length];
export const recent = (list, pick) => any(list.slice(-8), pick);
