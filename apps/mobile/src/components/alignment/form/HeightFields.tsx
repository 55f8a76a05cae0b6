import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Ruler from 'lucide-react-native/icons/ruler';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { NumberField } from './NumberField';
import { useAlignmentForm } from './useAlignmentForm';
import type { EndpointRole } from './values';

const HEIGHT_FIELDS = [
  'photographerGround',
  'photographerHeight',
  'subjectGround',
  'subjectHeight',
] as const;

function GroundField({ endpointRole }: { endpointRole: EndpointRole }) {
  const { t } = useTranslation('alignment');
  const { values, format } = useAlignmentForm();
  const elevationM = values[endpointRole]?.elevationM ?? null;
  return (
    <NumberField
      name={`${endpointRole}Ground`}
      label={t(`form.${endpointRole}Ground`)}
      placeholder={
        elevationM === null
          ? t('form.unknown')
          : format.typed(format.units.height.fromMetric(elevationM), 0)
      }
    />
  );
}

/** Collapsed until the user opens it or one of its fields has an error. */
export function HeightFields() {
  const { t } = useTranslation('alignment');
  const { values, errors } = useAlignmentForm();
  const [isExpanded, setExpanded] = useState(false);
  if (!isExpanded && HEIGHT_FIELDS.some((name) => errors[name])) setExpanded(true);

  return (
    <View className="border-t border-outline px-3.5">
      <Touchable
        label={t('form.heights')}
        aria-expanded={isExpanded}
        onPress={() => setExpanded(!isExpanded)}
        className="flex-row items-center gap-2"
      >
        <Icon glyph={Ruler} />
        <Text variant="label" weight="medium" tone="quiet" className="flex-1">
          {t('form.heights')}
        </Text>
        <Icon glyph={isExpanded ? ChevronUp : ChevronDown} />
      </Touchable>
      {isExpanded && (
        <View className="gap-3 pb-3.5">
          <View className="flex-row gap-2">
            {values.mode === 'alignments' && <GroundField endpointRole="photographer" />}
            <NumberField
              name="photographerHeight"
              label={t('form.photographerHeight')}
              placeholder="0"
            />
          </View>
          {values.subject && (
            <View className="flex-row gap-2">
              <GroundField endpointRole="subject" />
              <NumberField name="subjectHeight" label={t('form.subjectHeight')} placeholder="0" />
            </View>
          )}
          <Text variant="meta" tone="quiet">
            {t('form.heightsHint')}
          </Text>
        </View>
      )}
    </View>
  );
}
