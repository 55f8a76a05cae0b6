import { courseBetween } from '@fellglow/core/geo/geodesy';
import type { Place, Subject } from '@fellglow/core/geo/place';
import { MINUTE_MS } from '@fellglow/core/time/durations';
import Car from 'lucide-react-native/icons/car';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mountain from 'lucide-react-native/icons/mountain';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import type { Spot } from '@/db/schema/spots';
import { useFormat } from '@/hooks/useFormat';
import { useNowMs } from '@/hooks/useNow';
import { useOfflineTerrain } from '@/hooks/useOfflineTerrain';
import { usePlaceName } from '@/hooks/usePlaceName';
import { joinFacts } from '@/i18n/formatter';
import { formatZoneName } from '../zoneName';

interface SubjectRowProps {
  place: Place;
  subject: Subject;
  name: string | null;
}

function SubjectRow({ place, subject, name }: SubjectRowProps) {
  const { t } = useTranslation('spots');
  const format = useFormat();
  const { distanceM, azimuthDeg } = courseBetween(place, subject);
  return (
    <Row
      glyph={Mountain}
      label={usePlaceName({ ...subject, name })}
      detail={joinFacts(
        t('subject.title'),
        format.distance(distanceM / 1000),
        format.bearing(azimuthDeg),
        subject.heightM ? t('subject.tall', { height: format.height(subject.heightM) }) : null,
      )}
    />
  );
}

function OfflineTerrainRow({ spot }: { spot: Spot }) {
  const { t } = useTranslation('spots');
  const { data: isStored, isFetching, refetch } = useOfflineTerrain(spot);
  if (isStored) {
    return <Row glyph={CircleCheck} label={t('offline.ready')} detail={t('offline.readyHint')} />;
  }
  if (isFetching) {
    return (
      <Row glyph={CloudDownload} label={t('offline.loading')} detail={t('offline.loadingHint')} />
    );
  }
  return (
    <Row
      glyph={CloudOff}
      tone="amber"
      label={t('offline.missing')}
      detail={t('offline.missingHint')}
      onPress={() => void refetch()}
    />
  );
}

export function SpotFacts({ place, spot }: { place: Place; spot: Spot | null }) {
  const { t } = useTranslation('spots');
  const format = useFormat(place.zone);
  const nowMs = useNowMs();
  return (
    <RowGroup title={t('detail.facts')}>
      {spot?.note ? (
        <Text selectable className="px-4 py-3">
          {spot.note}
        </Text>
      ) : null}
      {place.subject && (
        <SubjectRow place={place} subject={place.subject} name={spot?.subjectName ?? null} />
      )}
      <Row
        glyph={MapPin}
        label={format.position(place, 5)}
        detail={joinFacts(formatZoneName(place.zone), format.zoneNote(nowMs))}
      />
      {spot && spot.travelMinutes !== null && (
        <Row
          glyph={Car}
          label={t('travelTime')}
          value={format.duration(spot.travelMinutes * MINUTE_MS)}
        />
      )}
      {spot && <OfflineTerrainRow spot={spot} />}
    </RowGroup>
  );
}
