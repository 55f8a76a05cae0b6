import { parseAlignmentReply } from '@fellglow/core/ai/alignmentReply';
import { buildAlignmentFacts } from '@fellglow/core/ai/facts/alignmentFacts';
import { LANGUAGES } from '@fellglow/core/api/ai';
import { predict } from '@fellglow/core/conditions/predict';
import { describe, expect, test } from 'vitest';
import { buildChatContext } from '@/ai/chatContext';
import { i18n } from '@/i18n/i18n';
import { createInputs } from '../../packages/core/test/conditionScenario';
import { createSampleAnswer } from './sampleAnswer';

describe.each(LANGUAGES)('the suggested questions in %s', (language) => {
  const inputs = createInputs();
  const { context } = buildChatContext({
    ...inputs,
    predictions: predict(inputs),
    locale: { language, units: 'metric' },
    providerId: 'builtin',
    exchanges: [],
  });
  const t = i18n.getFixedT(language);

  test.each([
    ['tomorrow', /\[P\d+\]/],
    ['cold', '12 °C'],
    ['lens', /\d+ mm/],
    ['blueHour', /\d\d:\d\d–\d\d:\d\d/],
    ['absent', t('forecast:gate.noCoast')],
  ])('%s is answered from the context', (key, expected) => {
    const question = t(`ask:suggestion.${key}`, { name: t('conditionName.bigSurf') });
    expect(createSampleAnswer(context, question)).toMatch(expected);
  });
});

describe('an alignment sentence', () => {
  function readSettings(sentence, lat = 47) {
    const facts = buildAlignmentFacts({
      position: { lat, lon: 11 },
      today: '2027-10-21',
      hasSubject: true,
    });
    return parseAlignmentReply(createSampleAnswer({ task: 'alignment', facts }, sentence));
  }

  test.each(LANGUAGES)('is understood as the field suggests it in %s', (language) => {
    expect(readSettings(i18n.getFixedT(language)('ask:find.placeholder'))).toEqual({
      body: 'moon',
      placement: 'onTop',
      phaseMin: 0.95,
      phaseMax: 1,
      dateFrom: '2028-03-01',
      dateTo: '2028-05-31',
    });
  });

  test('takes its seasons from the hemisphere', () => {
    expect(readSettings('Sun in summer', -44)).toMatchObject({
      dateFrom: '2027-12-01',
      dateTo: '2028-02-29',
    });
  });

  test('can state angles', () => {
    expect(readSettings('moon, az 120–125°, elevation 2 to 6°')).toMatchObject({
      azMin: 120,
      azMax: 125,
      elMin: 2,
      elMax: 6,
    });
  });

  test('about something else gives no settings', () => {
    expect(readSettings('A pizza on Friday')).toBeNull();
  });
});
