import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { HEADER_HEIGHT, MAX_FONT_SCALE, ROW_HEIGHT } from './HourColumn';
import { isFieldUnavailable, type WeatherField } from './weatherFields';

export const LABEL_WIDTH = 128;

/** The table's fixed layer: each field's label, and "unavailable" across a field without values. */
export function FieldLabels({ groups }: { groups: WeatherField[][] }) {
  const { t } = useTranslation();
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE };
  return (
    <View style={{ paddingTop: HEADER_HEIGHT }}>
      {groups.map((fields) => (
        <View key={fields[0].key} className="border-t border-outline py-1">
          {fields.map((field) => (
            <View
              key={field.key}
              accessible
              testID="weather-field"
              className="flex-row items-center"
              style={{ height: ROW_HEIGHT }}
            >
              <View className="pl-3.5" style={{ width: LABEL_WIDTH }}>
                <Text variant="meta" weight="semibold" adjustsFontSizeToFit {...textProps}>
                  {field.label}
                </Text>
                <Text variant="caption" tone="quiet" {...textProps}>
                  {field.unit}
                </Text>
              </View>
              {isFieldUnavailable(field) && (
                <View className="mr-2 flex-1 rounded-md border border-dashed border-inactive py-1.5">
                  <Text variant="meta" tone="quiet" className="text-center" {...textProps}>
                    {t('unavailable')}
                  </Text>
                </View>
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
