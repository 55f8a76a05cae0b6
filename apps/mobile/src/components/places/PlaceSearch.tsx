import type { LatLon } from '@fellglow/core/geo/place';
import { useQueryClient } from '@tanstack/react-query';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, TextInput, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useBackButton } from '@/hooks/useBackButton';
import { GAZETTEER_QUERY } from '@/places/gazetteer';
import type { PlaceResult } from '@/places/placeResult';
import { NO_POI_FILTER, type PoiFilter } from '@/places/poiFilter';
import { useTheme } from '@/theme/ThemeProvider';
import { FONTS } from '@/theme/type';
import { SearchResults } from './SearchResults';

const MARGIN_PT = 12;
/** The search field and its top margin. */
export const SEARCH_HEIGHT_PT = MARGIN_PT + 50;

interface PlaceSearchProps {
  /** Nearer results rank higher. Null until the map has been measured. */
  origin: LatLon | null;
  filter?: PoiFilter;
  topInset?: number;
  /** A button at the right of the empty field. */
  accessory?: ReactNode;
  /** Whether Android's back button closes the results. Inside a sheet, it closes the sheet. */
  closesOnBack?: boolean;
  onSelect(result: PlaceResult): void;
}

/** A search field with its results, floating over the whole of its parent. */
export function PlaceSearch({
  origin,
  filter = NO_POI_FILTER,
  topInset = 0,
  accessory,
  closesOnBack = false,
  onSelect,
}: PlaceSearchProps) {
  const { t } = useTranslation('map');
  const { colours, isDark } = useTheme();
  const queryClient = useQueryClient();
  const [text, setText] = useState('');
  const [isFocused, setFocused] = useState(false);
  const deferredText = useDeferredValue(text).trim();

  function closeSearch() {
    setText('');
    Keyboard.dismiss();
  }
  useBackButton(closesOnBack && text !== '', closeSearch);

  return (
    <View
      pointerEvents="box-none"
      className="flex-1 gap-2.5 px-4 pb-3"
      style={{ paddingTop: topInset + MARGIN_PT }}
    >
      {(isFocused || text !== '') && (
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          className="absolute inset-0"
          onPress={closeSearch}
        />
      )}
      <Card
        rank="prompt"
        accent={isFocused ? 'green' : undefined}
        className="flex-row items-center gap-2.5 pl-3.5 pr-1"
      >
        <Icon glyph={Search} size={18} />
        <TextInput
          role="searchbox"
          aria-label={t('search.label')}
          placeholder={t('search.placeholder')}
          placeholderTextColor={colours.quiet}
          value={text}
          onChangeText={setText}
          onFocus={() => {
            setFocused(true);
            void queryClient.prefetchQuery(GAZETTEER_QUERY);
          }}
          onBlur={() => setFocused(false)}
          autoCorrect={false}
          autoComplete="off"
          enterKeyHint="search"
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={1.6}
          className="h-12 min-w-0 flex-1 web:outline-none"
          style={{ color: colours.ink, fontSize: 15, fontFamily: FONTS.serif.regular }}
        />
        {text === '' ? (
          accessory
        ) : (
          <IconButton kind="plain" glyph={X} label={t('search.clear')} onPress={closeSearch} />
        )}
      </Card>
      {origin && deferredText !== '' && (
        <SearchResults
          text={deferredText}
          origin={origin}
          filter={filter}
          onSelect={(result) => {
            closeSearch();
            onSelect(result);
          }}
        />
      )}
    </View>
  );
}
