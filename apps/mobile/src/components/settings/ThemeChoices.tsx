import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { THEME_CHOICES } from '@/db/schema/settings';
import { useSetting, useUpdateSettings } from '@/hooks/useSettings';
import { useTheme, type ThemeChoice } from '@/theme/ThemeProvider';
import { PALETTES, type ThemeName } from '@/theme/tokens';

/** The part `viewBox` of a 72 × 52 thumbnail of a card in the theme `name`. */
function ThemeThumbnail({ name, viewBox }: { name: ThemeName; viewBox: string }) {
  const { paint, name: activeName } = useTheme();
  const { page, well, ink, inactive, green } = PALETTES[name];
  const getFill = (colour: string) => (name === activeName ? colour : paint(colour));
  return (
    <View className="flex-1">
      <Svg width="100%" height="100%" viewBox={viewBox} preserveAspectRatio="none">
        <Rect width={72} height={52} fill={getFill(page)} />
        <Rect x={7} y={7} width={58} height={38} rx={5} fill={getFill(well)} />
        <Rect x={13} y={13} width={32} height={4} rx={2} fill={getFill(ink)} />
        <Rect x={13} y={21} width={42} height={3} rx={1.5} fill={getFill(inactive)} />
        <Rect x={13} y={30} width={46} height={9} rx={3} fill={getFill(green.fill)} />
      </Svg>
    </View>
  );
}

function ThemePreview({ theme }: { theme: ThemeChoice }) {
  if (theme !== 'system') return <ThemeThumbnail name={theme} viewBox="0 0 72 52" />;
  return (
    <>
      <ThemeThumbnail name="light" viewBox="0 0 36 52" />
      <ThemeThumbnail name="dark" viewBox="36 0 36 52" />
    </>
  );
}

export function ThemeChoices() {
  const { t } = useTranslation('settings');
  const selectedTheme = useSetting('theme');
  const updateSettings = useUpdateSettings();
  return (
    <View role="radiogroup" aria-label={t('display.theme')} className="-mx-1 flex-row gap-1">
      {THEME_CHOICES.map((theme) => {
        const isSelected = theme === selectedTheme;
        const label = t(`theme.${theme}`);
        return (
          <Touchable
            key={theme}
            role="radio"
            aria-checked={isSelected}
            label={label}
            onPress={() => updateSettings({ theme })}
            frameClassName="flex-1"
            className="gap-1"
          >
            <View
              aria-hidden
              className={`rounded-xl border-2 p-0.5 ${isSelected ? 'border-green-text' : 'border-transparent'}`}
            >
              <View className="h-[52px] flex-row overflow-hidden rounded-lg border border-outline">
                <ThemePreview theme={theme} />
              </View>
            </View>
            <Text
              variant="label"
              weight={isSelected ? 'bold' : 'medium'}
              tone={isSelected ? 'green' : 'quiet'}
              className="text-center"
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
