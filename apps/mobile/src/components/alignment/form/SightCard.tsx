import { getSubjectSight } from '@fellglow/core/alignment/shot';
import { isSubjectHidden } from '@fellglow/core/alignment/visibility';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { useTerrain } from '@/hooks/useTerrain';
import { EndpointRow } from './EndpointRow';
import { HeightFields } from './HeightFields';
import { ReviewMark } from './ReviewMark';
import { SightPicture } from './SightPicture';
import { useAlignmentForm } from './useAlignmentForm';
import { useGroundLookup, useIsGroundPending } from './useGroundLookup';
import { readEndpoints } from './values';

/** The two places, their heights and the line of sight between them. */
export function SightCard() {
  const { t } = useTranslation('alignment');
  const { values, errors, format } = useAlignmentForm();
  useGroundLookup('photographer');
  useGroundLookup('subject');
  const isGroundPending = useIsGroundPending();
  const { terrain } = useTerrain(values.photographer);
  const endpoints = readEndpoints(values, format);
  const aimsAtSubject = values.mode === 'alignments' && values.followsSubject;

  return (
    <ReviewMark names={['photographer', 'subject', 'photographerHeight', 'subjectHeight']}>
      <Field label={t('form.subject')} hideLabel error={errors.subject?.message}>
        <Card contours="none" accent={errors.subject && 'red'} className="">
          <SightPicture terrain={terrain} />
          <EndpointRow />
          <HeightFields />
        </Card>
      </Field>
      {aimsAtSubject && !isGroundPending && !getSubjectSight(endpoints) && (
        <Notice text={t('form.unknownGround')} />
      )}
      {aimsAtSubject && terrain && isSubjectHidden(terrain, endpoints) && (
        <Notice glyph={EyeOff} text={t('visibility.subjectHidden')} />
      )}
    </ReviewMark>
  );
}
