/**
 * What `asking` gives, or `otherwise` if it fails or takes longer than `wait` milliseconds.
 * The SDK's own timeout starts only once Auth has given it a token, which can take 30 seconds.
 */
export const answerWithin = <Answer>(
  wait: number,
  asking: Promise<Answer>,
  otherwise: Answer,
): Promise<Answer> =>
  new Promise(resolve => {
    const waiting = setTimeout(() => resolve(otherwise), wait);
    asking
      .then(resolve, () => resolve(otherwise))
      .finally(() => clearTimeout(waiting));
  });
