import type { Forecast, Metar } from '@fellglow/core/api/forecast';
import { courseBetween } from '@fellglow/core/geo/geodesy';
import type { Place } from '@fellglow/core/geo/place';
import Plane from 'lucide-react-native/icons/plane';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, SectionHeader } from '@/components/ui/Card';
import { IconListItem } from '@/components/ui/IconListItem';
import { ReadoutRow } from '@/components/ui/ReadoutRow';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useNowMs } from '@/hooks/useNow';
import { joinFacts } from '@/i18n/formatter';

const MAX_REPORT_COUNT = 3;

function formatKnown(value: number | null, formatValue: (value: number) => string) {
  return value === null ? null : formatValue(value);
}

function ReportCard({ place, metar }: { place: Place; metar: Metar }) {
  const { t } = useTranslation(['weather', 'detail', 'forecast']);
  const format = useFormat(place.zone);
  const nowMs = useNowMs();
  const { distanceM, azimuthDeg } = courseBetween(place, metar);
  const { windFromDeg, visibilityIsAtLeast, clouds } = metar;
  const windOrigin = windFromDeg === null ? '' : ` ${format.compassPoint(windFromDeg)}`;
  const coverPct = clouds && Math.max(0, ...clouds.map((layer) => layer.coverPct));

  return (
    <Card className="gap-2 p-3">
      <IconListItem
        glyph={Plane}
        accent="blue"
        title={joinFacts(metar.stationId, metar.name)}
        text={joinFacts(
          `${format.distance(distanceM / 1000)} ${format.compassPoint(azimuthDeg)}`,
          formatKnown(metar.elevationM, format.height),
          format.ago(metar.observedAtMs, nowMs),
        )}
      />
      <ReadoutRow
        readouts={[
          {
            caption: t('detail:curve.temperature'),
            value: formatKnown(metar.temperatureC, format.temperature),
          },
          {
            caption: t('airports.dewPoint'),
            value: formatKnown(metar.dewPointC, format.temperature),
          },
          {
            caption: t('detail:curve.wind'),
            value: formatKnown(metar.windMps, (speedMps) => format.speed(speedMps) + windOrigin),
          },
        ]}
      />
      <ReadoutRow
        readouts={[
          {
            caption: t('forecast:factor.visibility'),
            value: formatKnown(
              metar.visibilityKm,
              (distanceKm) => (visibilityIsAtLeast ? '≥' : '') + format.distance(distanceKm),
            ),
          },
          { caption: t('detail:curve.cloudCover'), value: formatKnown(coverPct, format.percent) },
          {
            caption: t('airports.cloudBase'),
            value: formatKnown(clouds?.at(0)?.baseM ?? null, format.height),
          },
        ]}
      />
      <Text selectable variant="caption" tone="quiet" mono className="px-1">
        {metar.raw ?? metar.weather.join(' ')}
      </Text>
    </Card>
  );
}

export function AirportReports({ place, forecast }: { place: Place; forecast: Forecast }) {
  const { t } = useTranslation(['weather', 'common']);
  const { metars, sources } = forecast;
  const hasAnswered = sources.some(({ id, state }) => id === 'metar' && state !== 'unavailable');
  const emptyReason = hasAnswered ? t('airports.none') : t('common:unavailable');
  return (
    <View className="gap-2.5">
      <SectionHeader title={t('source.metar')} />
      {metars.length === 0 && (
        <Card>
          <Text tone="quiet">{emptyReason}</Text>
        </Card>
      )}
      {metars.slice(0, MAX_REPORT_COUNT).map((metar) => (
        <ReportCard key={metar.stationId} place={place} metar={metar} />
      ))}
    </View>
  );
}
