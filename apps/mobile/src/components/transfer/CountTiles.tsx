import type { ImportPreview } from '@fellglow/core/waypoints/previewImport';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { useTheme } from '@/theme/ThemeProvider';

export const CATEGORIES = [
  { id: 'added', glyph: MapPinPlus, accent: 'green' },
  { id: 'existing', glyph: BookmarkCheck, accent: 'blue' },
  { id: 'skipped', glyph: MapPinOff, accent: 'amber' },
] as const;

export type Category = (typeof CATEGORIES)[number]['id'];

interface CountTilesProps {
  preview: ImportPreview;
  value: Category;
  onChange(category: Category): void;
}

/** The three counts of a preview. The selected one decides which entries are listed. */
export function CountTiles({ preview, value, onChange }: CountTilesProps) {
  const { t } = useTranslation('transfer');
  const { colours } = useTheme();
  const format = useFormat();
  return (
    <View role="radiogroup" aria-label={t('preview.label')} className="flex-row gap-2">
      {CATEGORIES.map(({ id, glyph, accent }) => {
        const count = format.number(preview[id].length);
        const isSelected = id === value;
        return (
          <Touchable
            key={id}
            role="radio"
            aria-checked={isSelected}
            label={`${t(`preview.${id}`)}: ${count}`}
            onPress={() => onChange(id)}
            frameClassName="flex-1"
            className="rounded-xl border-2 px-2.5 py-2"
            style={{
              borderColor: isSelected ? colours[accent].text : colours.outline,
              backgroundColor: isSelected ? colours[accent].tint : colours.card,
            }}
          >
            <View className="flex-row flex-wrap items-center justify-between">
              <Text variant="title" tone={accent}>
                {count}
              </Text>
              <Icon glyph={glyph} tone={accent} />
            </View>
            <Text variant="meta" weight="medium">
              {t(`preview.${id}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
