import type { AlignmentSettings } from '@fellglow/core/ai/alignmentReply';
import { addDays, type LocalDate } from '@fellglow/core/time/zoned';
import { parseFacts } from './parseFacts';

/** Keywords in all five languages. A later match overrides an earlier one. */
const KEYWORD_SETTINGS: [RegExp, AlignmentSettings][] = [
  [/\bsun|sonne|soleil|\bsole?\b/, { body: 'sun' }],
  [/moon|mond|\blun[ae]\b/, { body: 'moon' }],
  [/full|big moon|vollmond|pleine|llena|piena/, { phaseMin: 0.95, phaseMax: 1 }],
  [/half|halbmond|demi|media luna|mezza/, { phaseMin: 0.4, phaseMax: 0.6 }],
  [/crescent\b|sichel|croissant\b|\bfina\b|falce/, { phaseMin: 0.05, phaseMax: 0.3 }],
  [/waxing|zunehmend|croissante|creciente|crescente/, { trend: 'waxing' }],
  [/waning|abnehmend|décroissante|menguante|calante/, { trend: 'waning' }],
  [/twilight|dusk|blue hour|dämmerung|crépuscule|crepúsculo|crepuscolo/, { light: 'twilight' }],
  [/at night|nachts|de nuit|de noche|di notte/, { light: 'night' }],
  [/above|\bover\b|on top|\bon\b|über|au-dessus|\bsur\b|sobre|sopra/, { placement: 'onTop' }],
  [/behind|hinter|derrière|detrás|dietro/, { placement: 'behind' }],
  [/where|\bwo\b|où|dónde|\bdove\b/, { mode: 'standing' }],
  [/\beast\b|osten|l['’]est\b|\bel este\b|\ba est\b/, { azMin: 60, azMax: 120 }],
  [/\bwest|ouest|oeste|ovest/, { azMin: 240, azMax: 300 }],
  [/\blow\b|horizon|\btief|\bbasse\b|\bbaj[ao]\b|\bbass[ao]\b|orizzonte/, { elMin: 0, elMax: 5 }],
];

const MONTH_PATTERNS = [
  /januar|janvier|enero|gennaio/,
  /februar|février|febrero|febbraio/,
  /march|märz|\bmars\b|marzo/,
  /a[pvb]ril/,
  /\bma[yi]o?\b|maggio/,
  /\bjun[ei]|juin|giugno/,
  /\bjul[yi]|juillet|luglio/,
  /august|août|agosto/,
  /se[pt]ti?emb/,
  /o[ckt]t[ou]b/,
  /novi?emb/,
  /d[eéi][cz]i?emb/,
];

/** Each with the index of its first month in the northern hemisphere. */
const SEASON_PATTERNS: [RegExp, number][] = [
  [/spring|früh(ling|jahr)|printemps|primavera/, 2],
  [/summer|sommer|été|verano|estate/, 5],
  [/autumn|\bfall\b|herbst|automne|otoño|autunno/, 8],
  [/winter|hiver|invi?erno/, 11],
];

/** The next run of `monthCount` months from `firstMonthIndex` that has not ended by `today`. */
function findNextMonths(
  today: LocalDate,
  firstMonthIndex: number,
  monthCount: number,
): AlignmentSettings {
  const year = Number(today.slice(0, 4));
  const getMonthStart = (monthIndex: number) =>
    new Date(Date.UTC(year, monthIndex)).toISOString().slice(0, 10);
  let startIndex = firstMonthIndex - 12;
  while (getMonthStart(startIndex + monthCount) <= today) startIndex += 12;
  const start = getMonthStart(startIndex);
  return {
    dateFrom: start < today ? today : start,
    dateTo: addDays(getMonthStart(startIndex + monthCount), -1),
  };
}

function readDates(sentence: string, today: LocalDate, isSouthern: boolean): AlignmentSettings {
  const monthIndex = MONTH_PATTERNS.findIndex((pattern) => pattern.test(sentence));
  if (monthIndex >= 0) return findNextMonths(today, monthIndex, 1);
  const season = SEASON_PATTERNS.find(([pattern]) => pattern.test(sentence));
  if (season) return findNextMonths(today, (season[1] + (isSouthern ? 6 : 0)) % 12, 3);
  if (/year|jahr|\ban\b|année|año|anno/.test(sentence))
    return { dateFrom: today, dateTo: addDays(today, 364) };
  if (/month|monat|mois|\bmese?\b/.test(sentence))
    return { dateFrom: today, dateTo: addDays(today, 30) };
  return {};
}

/** Reads "azimuth 120-125" and "elevation 2 to 6". */
function readAngles(sentence: string): AlignmentSettings {
  const azimuths = /\ba[zc](?:imuth?)?\b\D{0,9}(\d+)\D{1,6}(\d+)/.exec(sentence);
  const elevations = /(?:[eé]l[eé]va\S*|höhe)\D{0,9}(\d+)\D{1,6}(\d+)/.exec(sentence);
  return {
    ...(azimuths && { azMin: Number(azimuths[1]), azMax: Number(azimuths[2]) }),
    ...(elevations && { elMin: Number(elevations[1]), elMax: Number(elevations[2]) }),
  };
}

/** Turns the keywords of a sentence into the JSON that the alignment prompt asks for. */
export function describeAlignment(facts: string, question: string): string {
  const sentence = question.toLowerCase();
  const { date, hemisphere } = Object.assign({}, ...parseFacts(facts).map(({ fields }) => fields));
  const matches = KEYWORD_SETTINGS.filter(([pattern]) => pattern.test(sentence));
  const settings: AlignmentSettings = {
    ...Object.assign({}, ...matches.map(([, matchedSettings]) => matchedSettings)),
    ...(date && readDates(sentence, date, hemisphere === 'southern')),
    ...readAngles(sentence),
  };
  const hasAngles = settings.azMin !== undefined || settings.elMin !== undefined;
  if (hasAngles) delete settings.placement;
  return JSON.stringify(settings.body || settings.phaseMax || hasAngles ? settings : {});
}
