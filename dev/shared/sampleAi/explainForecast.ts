import type { AiContext } from '@fellglow/core/api/ai';
import { parseFacts, selectSection, type FactLine } from './parseFacts';
import { formatPhrase, type PhraseName } from './phrases';

const MIN_LIKELY_PCT = 40;
const MAX_WEATHER_LINE_COUNT = 4;

/** Keywords in all five languages. The first topic that matches wins. */
const TOPIC_PATTERNS = {
  lens: /lens|focal|gear|settings|objektiv|brennweite|objectif|objetivo|obiettivo/,
  air: /cold|warm|wear|temp[eé]rat|kalt|froid|frío|freddo/,
  risk: /risk|why|sure|wrong|safe|risiko|warum|risque|pourquoi|riesgo|por qué|rischio|perché/,
  worth: /worth|best|should i|chance|lohn|beste|vaut|meilleur|merece|mejor|vale|miglior/,
  weather:
    /weather|wind|rain|cloud|wetter|regen|wolken|météo|vent|pluie|tiempo|llu|viento|meteo|piog/,
  sky: /hour|sun|moon|dark|stunde|sonne|mond|heure|soleil|lun[ae]|\bh?ora\b|\bsole?\b|alba|tramonto/,
  general: /when|light|shoot|photo|foto|wann|licht|quand|lumière|cuándo|luz|luce/,
};
const MORNING_PATTERN =
  /getting up|get up|early|morning|dawn|sunrise|früh|réveil|matin|madrug|alzar|presto/;

type Context = Pick<AiContext, 'language' | 'facts' | 'earlierTurns'>;

const containsText = (text: string, part = '') =>
  part !== '' && text.toLowerCase().includes(part.toLowerCase());
const joinLines = (...lines: (string | undefined)[]) => lines.filter(Boolean).join('\n');
const joinSentences = (...sentences: (string | undefined)[]) => sentences.filter(Boolean).join(' ');

/** By its full name, else by its last word, so that "fog" finds "Ground fog". */
function findNamedCondition(conditions: FactLine[], text: string): FactLine | undefined {
  const words = text.toLowerCase().split(/[\s,.:;?!¿]+/);
  return (
    conditions.find(({ label }) => containsText(text, label)) ??
    conditions.find(({ label }) => words.includes(label.toLowerCase().replace(/.* /, '')))
  );
}

/** Undefined if the question names a condition or a day that has no prediction. */
function findPrediction(lines: FactLine[], question: string, context: Context, named?: FactLine) {
  const predictions = selectSection(lines, 'Predictions');
  const dayLabels = [
    ...predictions.map(({ fields }) => fields.day),
    ...selectSection(lines, 'Sky').map(({ label }) => label),
  ];
  const day = dayLabels.find((label) => containsText(question, label));
  const isMorning = !named && MORNING_PATTERN.test(question);
  const matches = predictions.filter(
    ({ label, fields }) =>
      (!named || label === named.label) &&
      (!day || fields.day === day) &&
      (!isMorning || (fields.best ?? '') < '12:00'),
  );
  // A follow-up stays with the event of the last answer, if the facts hold its details.
  const lastAnswer = context.earlierTurns.at(-1)?.text ?? '';
  const isFollowUp = !day && !TOPIC_PATTERNS.worth.test(question);
  return (
    matches.find(({ label, fields }) => isFollowUp && fields.why && lastAnswer.includes(label)) ??
    matches.at(0)
  );
}

function describePrediction(
  prediction: FactLine,
  topic: string | undefined,
  { language }: Context,
) {
  const format = (name: PhraseName) => formatPhrase(name, language, prediction);
  const { chance = '', why, factors } = prediction.fields;
  if ((topic === 'lens' || topic === 'air') && format(topic)) return format(topic);

  const heading = format(parseInt(chance, 10) >= MIN_LIKELY_PCT ? 'go' : 'maybe');
  if (topic === 'risk') {
    const reasons = joinSentences(
      format('chance'),
      format('doubt'),
      format('agreement'),
      format('warning'),
    );
    return joinLines(
      heading,
      reasons,
      ...(factors?.split('; ') ?? []).map((factor) => `- ${factor}`),
    );
  }
  const doubt = containsText(why ?? '', prediction.fields.doubt) ? '' : format('doubt');
  return joinLines(
    heading,
    joinSentences(format('chance'), why, doubt, format('warning'), prediction.marker),
  );
}

function composeAnswer(context: Context, question: string): string {
  const lines = parseFacts(context.facts);
  const format = (name: PhraseName, line?: FactLine) => formatPhrase(name, context.language, line);
  const topic = Object.entries(TOPIC_PATTERNS).find(([, pattern]) => pattern.test(question))?.[0];
  const conditions = [...selectSection(lines, 'Predictions'), ...selectSection(lines, 'Absent')];
  const named = findNamedCondition(conditions, question);
  const skyDays = selectSection(lines, 'Sky');
  const namedDay = skyDays.find(({ label }) => containsText(question, label));

  if (named?.section === 'Absent') return joinLines(`**${named.label}**`, `${named.fields.why}.`);
  if (!named && topic === 'sky' && skyDays.length > 0) {
    const day = namedDay ?? skyDays[0];
    const names = ['sun', 'blueHour', 'goldenHour', 'moonTimes', 'moonPhase'] as const;
    return joinLines(`**${day.label}**`, ...names.map((name) => format(name, day)));
  }
  if (conditions.length === 0) return format('noForecast');
  if (!named && topic === 'weather') {
    const hours = selectSection(lines, 'Weather').filter(({ label }) =>
      label.startsWith(namedDay?.label ?? ''),
    );
    const items = hours.slice(0, MAX_WEATHER_LINE_COUNT).map((hour) => format('weather', hour));
    return joinLines(...items) || format('outOfScope');
  }
  if (!named && !namedDay && !topic) return format('outOfScope');

  const prediction = findPrediction(lines, question, context, named);
  return prediction ? describePrediction(prediction, topic, context) : format('nothing');
}

/** Picks the facts that the question's keywords ask for, and puts them into fixed sentences. */
export function explainForecast(context: Context, question: string): string {
  return joinLines(
    composeAnswer(context, question.toLowerCase()),
    formatPhrase('sample', context.language),
  );
}
