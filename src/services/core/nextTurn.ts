/** Lets the screen draw and take touches before a computation goes on. */
export const nextTurn = () =>
  new Promise<void>(resume => setTimeout(resume, 0));
