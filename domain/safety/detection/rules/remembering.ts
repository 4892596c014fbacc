/** Works each word out once. */
export function remembering<Answer>(work: (word: string) => Answer) {
  const answers = new Map<string, Answer>();
  return (word: string): Answer => {
    let answer = answers.get(word);
    if (answer === undefined) {
      answer = work(word);
      answers.set(word, answer);
    }
    return answer;
  };
}
