import type { Endpoint } from '@fellglow/core/alignment/shot';
import { LAST_ECLIPSE_YEAR, type Eclipse } from '@fellglow/core/sky/eclipses';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormSheet } from '@/components/ui/FormSheet';
import { Notice } from '@/components/ui/Notice';
import { Row, RowGroup } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { usePlaceName } from '@/hooks/usePlaceName';
import { joinFacts } from '@/i18n/formatter';
import { isVisibleEclipse, type VisibleEclipse } from '../hooks/useEclipses';
import { formatCoverage } from './CoverageRing';
import { EclipseThumbnail } from './EclipseThumbnail';
import { useEclipseTexts } from './useEclipseTexts';

interface EclipseRowProps {
  eclipse: VisibleEclipse;
  zone: string;
  onPress(): void;
}

function EclipseRow({ eclipse, zone, onPress }: EclipseRowProps) {
  const { t } = useTranslation(['diorama', 'alignment']);
  const format = useFormat(zone);
  const texts = useEclipseTexts(zone);
  const { coverage, sun } = eclipse.visible;
  const percent = formatCoverage(format, coverage);
  const date = texts.getDate(eclipse);
  const title = texts.getTitle(eclipse);
  const caveat = texts.getCaveat(eclipse);
  const details = joinFacts(
    texts.getDuration(eclipse),
    t('alignment:form.up', { angle: format.degrees(Math.max(0, sun.elevationDeg)) }),
  );
  return (
    <Touchable
      label={joinFacts(date, title, t('eclipse.coverage', { percent }), details, caveat)}
      className="flex-row items-center gap-3 p-3"
      onPress={onPress}
    >
      <EclipseThumbnail moment={eclipse.visible} />
      <View className="flex-1">
        <Text variant="rowTitle">{date}</Text>
        <Text variant="meta">{title}</Text>
        <Text variant="meta" tone="quiet">
          {details}
        </Text>
        {caveat !== null && (
          <Text variant="meta" tone="amber">
            {caveat}
          </Text>
        )}
      </View>
      <Text variant="headline" tone="gold" mono>
        {percent}
      </Text>
    </Touchable>
  );
}

interface EclipsePickerProps {
  photographer: Endpoint;
  eclipses: Eclipse[];
  onPick(eclipse: VisibleEclipse): void;
  onClose(): void;
}

export function EclipsePicker({ photographer, eclipses, onPick, onClose }: EclipsePickerProps) {
  const { t } = useTranslation('diorama');
  const { zone } = photographer;
  const format = useFormat('UTC');
  const placeName = usePlaceName(photographer);
  const visibleEclipses = eclipses.map(({ local }) => local).filter(isVisibleEclipse);
  const otherEclipses = eclipses.filter(({ local }) => !isVisibleEclipse(local));
  return (
    <FormSheet
      title={t('eclipse.listTitle', { year: LAST_ECLIPSE_YEAR })}
      subtitle={placeName}
      onClose={onClose}
    >
      {visibleEclipses.length > 0 && (
        <RowGroup title={t('eclipse.visibleHere')} help={t('eclipse.coverageHelp')}>
          {visibleEclipses.map((eclipse) => (
            <EclipseRow
              key={eclipse.peak.timeMs}
              {...{ eclipse, zone }}
              onPress={() => onPick(eclipse)}
            />
          ))}
        </RowGroup>
      )}
      <Notice glyph={TriangleAlert} title={t('eclipse.warningTitle')} text={t('eclipse.warning')} />
      {otherEclipses.length > 0 && (
        <RowGroup title={t('eclipse.elsewhere')}>
          {otherEclipses.map(({ greatestMs, kind }) => (
            <Row
              key={greatestMs}
              label={format.date(greatestMs, 'dayMonthYear')}
              detail={t(`eclipse.title.${kind}`)}
            />
          ))}
        </RowGroup>
      )}
    </FormSheet>
  );
}
