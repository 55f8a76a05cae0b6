import { MAP_COLOURS, type MapColours } from '@/theme/mapColours';
import { useTheme } from '@/theme/ThemeProvider';

export function useMapColours(): MapColours {
  return MAP_COLOURS[useTheme().name];
}
