import { POI_TYPES, type PoiType } from '@fellglow/core/api/pois';
import { getBoundsAround } from '@fellglow/core/search/proximity';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { SPOT_GLYPHS } from '@/components/spots/spotGlyphs';
import { Chip } from '@/components/ui/Chip';
import { Segmented } from '@/components/ui/Choices';
import { useFormat } from '@/hooks/useFormat';
import { useSetting } from '@/hooks/useSettings';
import { getRadiusM, RADIUS_IDS, type RadiusId } from '@/places/poiFilter';
import { useMapTab } from './mapTabContext';

export function PoiFilterControls() {
  const { t } = useTranslation('map');
  const format = useFormat();
  const units = useSetting('units');
  const { filter, setFilter, origin, showTarget } = useMapTab();

  function toggleType(type: PoiType) {
    const types = filter.types.includes(type)
      ? filter.types.filter((other) => other !== type)
      : [...filter.types, type];
    setFilter({ ...filter, types });
  }

  function setRadius(radiusId: RadiusId | null) {
    setFilter({ ...filter, radiusId });
    if (radiusId) showTarget({ bounds: getBoundsAround(origin, getRadiusM(radiusId, units)) });
  }

  const radiusChoices = RADIUS_IDS.map((value) => ({
    value,
    label: format.distance(getRadiusM(value, units) / 1000),
  }));
  return (
    <View className="gap-1">
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View role="group" aria-label={t('filter.type')} className="flex-row gap-2 px-4">
          {POI_TYPES.map((type) => (
            <Chip
              key={type}
              label={t(`filter.types.${type}`)}
              glyph={SPOT_GLYPHS[type]}
              selected={filter.types.includes(type)}
              onPress={() => toggleType(type)}
            />
          ))}
        </View>
      </ScrollView>
      <View className="px-4">
        <Segmented
          label={t('filter.distance')}
          choices={[{ value: null, label: t('filter.inView') }, ...radiusChoices]}
          value={filter.radiusId}
          onChange={setRadius}
        />
      </View>
    </View>
  );
}
