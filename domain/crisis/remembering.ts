/** Works each word out once. */
export function remembering<Answer>(work: (word: string) => Answer) {
  const answers = new Map<string, Answer>();
  return (word: string): Answer => {
    const answer = answers.get(word) ?? work(word);
    answers.set(word, answer);
    return answer;
  };
}
