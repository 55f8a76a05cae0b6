export interface AnswerSpan {
  text: string;
  isBold: boolean;
  /** A time, a percentage or an angle, or a range of them. */
  isReading: boolean;
}

export interface AnswerBlock {
  kind: 'heading' | 'paragraph' | 'listItem';
  /** "•" or "2." for a list item. */
  bullet?: string;
  spans: AnswerSpan[];
}

const HEADING_PATTERN = /^#{1,6}\s+(.*)$|^\*\*([^*]+)\*\*$/;
const LIST_ITEM_PATTERN = /^(?:[-*•]|(\d{1,2}[.)]))\s+(.*)$/;
const RULE_OR_FENCE_PATTERN = /^(?:[-*_]{3,}|```\w*)$/;
const BOLD_PATTERN = /\*\*(.+?)\*\*/;
const ITALIC_OR_CODE_PATTERN = /([*`])(\S(?:[^*`]*\S)?)\1/g;
const READING_PATTERN =
  /(\d\d?:\d\d(?:[–-]\d\d?:\d\d)?|(?:\d+[–-])?\d+(?:[.,]\d+)?(?:\s?%|°(?![CF])))/;
const SPACE_BEFORE_UNIT_PATTERN = /(\d) (?=%|°|(?:km|mm|m|ft|mi|mph)\b)/g;

/** `split` puts the text of the pattern's one capture group at the odd indexes. */
function splitByCapture(text: string, pattern: RegExp) {
  return text
    .split(pattern)
    .map((part, index) => ({ text: part, isCaptured: index % 2 === 1 }))
    .filter((part) => part.text !== '');
}

function parseSpans(line: string): AnswerSpan[] {
  return splitByCapture(line, BOLD_PATTERN).flatMap((run) =>
    splitByCapture(run.text.replace(ITALIC_OR_CODE_PATTERN, '$2'), READING_PATTERN).map((part) => ({
      text: part.text,
      isBold: run.isCaptured,
      isReading: part.isCaptured,
    })),
  );
}

function parseBlock(line: string): AnswerBlock {
  const heading = HEADING_PATTERN.exec(line);
  if (heading) return { kind: 'heading', spans: parseSpans(heading[1] ?? heading[2]) };
  const item = LIST_ITEM_PATTERN.exec(line);
  if (item) return { kind: 'listItem', bullet: item[1] ?? '•', spans: parseSpans(item[2]) };
  return { kind: 'paragraph', spans: parseSpans(line) };
}

/** Reads the Markdown subset that the prompt allows. Links, images and HTML remain literal text. */
export function parseAnswerBlocks(answer: string): AnswerBlock[] {
  return answer
    .replace(SPACE_BEFORE_UNIT_PATTERN, '$1\u00A0')
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '' && !RULE_OR_FENCE_PATTERN.test(line))
    .map(parseBlock);
}
