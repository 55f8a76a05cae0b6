/** Also matches a list such as `[P1, P3]`, and captures its first number. */
const MARKER_PATTERN = / ?\[P(\d+)(?:, ?P\d+)*\]/g;

/** The label by which a model refers to the prediction at `index` of its context. */
export function formatMarker(index: number): string {
  return `[P${index + 1}]`;
}

/** Removes the markers from `answer`, and returns the first of `items` that one refers to. */
export function extractCitation<Item>(answer: string, items: readonly Item[]) {
  const citedItem = [...answer.matchAll(MARKER_PATTERN)]
    .map(([, ordinal]): Item | undefined => items[Number(ordinal) - 1])
    .find((item) => item !== undefined);
  return { text: answer.replace(MARKER_PATTERN, '').trim(), citedItem: citedItem ?? null };
}
