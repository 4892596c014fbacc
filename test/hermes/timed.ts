/** The whole time of some work, and the longest that it kept a timer waiting. */
export async function timed(work) {
  const start = Date.now();
  let [last, longest, done] = [start, 0, false];
  function tick() {
    longest = Math.max(longest, Date.now() - last);
    last = Date.now();
    if (!done) {
      setTimeout(tick, 0);
    }
  }
  tick();
  const result = await work();
  done = true;
  tick();
  return {result, time: last - start, longest};
}
