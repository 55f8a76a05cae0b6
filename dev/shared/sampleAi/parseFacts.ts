import { FIELD_SEPARATOR } from '@fellglow/core/ai/facts/factLines';

export interface FactLine {
  /** The first word of the heading above the line. */
  section: string;
  /** Empty unless the line is a prediction. */
  marker: string;
  label: string;
  fields: Partial<Record<string, string>>;
}

function parseLine(section: string, line: string): FactLine {
  const [head, ...pairs] = line.split(FIELD_SEPARATOR);
  const marker = /^\[P\d+\]/.exec(head)?.[0] ?? '';
  const fields = Object.fromEntries(pairs.map((pair) => pair.split(/: (.*)/, 2)));
  return { section, marker, label: head.slice(marker.length).trim(), fields };
}

export function parseFacts(facts: string): FactLine[] {
  return facts.split(/^# /m).flatMap((block) => {
    const [heading, ...lines] = block.trim().split('\n');
    return lines.map((line) => parseLine(heading.split(' ')[0], line));
  });
}

export function selectSection(lines: FactLine[], section: string): FactLine[] {
  return lines.filter((line) => line.section === section);
}
