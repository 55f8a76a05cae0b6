import { MAX_SEPARATE_NOTIFICATION_COUNT } from '@fellglow/core/alerts/delivery';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LoadStatus } from '@/components/outlook/LoadStatus';
import { Card, SectionHeader } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { AlertEventList } from '../AlertEventList';
import type { AlertPreview } from './useAlertPreview';

export function PreviewSection({ events, badges, conditions, isEvaluated, summary }: AlertPreview) {
  const { t } = useTranslation('alerts');
  const newEventCount = events.filter(({ note }) => note === null).length;
  return (
    <View testID="alert-preview" className="gap-2">
      <SectionHeader title={t('preview.title')} />
      <LoadStatus {...badges} conditions={conditions} />
      {events.length > 0 ? (
        <AlertEventList events={events} />
      ) : (
        <Card>
          <Text tone="quiet">{isEvaluated ? t('preview.none') : summary}</Text>
        </Card>
      )}
      {newEventCount > MAX_SEPARATE_NOTIFICATION_COUNT && (
        <Text variant="meta" tone="quiet">
          {t('preview.digest')}
        </Text>
      )}
    </View>
  );
}
