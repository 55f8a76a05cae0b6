const MOST_LINES = 4;

const wordsOf = (text: string) => text.toLowerCase().match(/\p{L}{4,}/gu) ?? [];

/** Stands in for a language model: it quotes the lines of its context that best match the question. */
export function sampleAnswer(facts: string, question: string): string {
  const asked = wordsOf(question);
  const relevance = (line: string) =>
    2 * asked.filter((word) => line.toLowerCase().includes(word)).length +
    Number(line.includes('%'));
  const quoted = facts
    .split('\n')
    .map((line) => line.replace(/^[\s-]+/, ''))
    .filter(Boolean)
    .sort((a, b) => relevance(b) - relevance(a))
    .slice(0, MOST_LINES);
  return ['Sample answer, quoted from the forecast:', ...quoted.map((line) => `- ${line}`)].join(
    '\n',
  );
}
