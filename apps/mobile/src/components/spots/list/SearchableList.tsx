import { FlashList, type FlashListRef } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { SectionHeader } from '@/components/ui/Card';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { TextField } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { useFormat } from '@/hooks/useFormat';
import { useLocate } from '@/hooks/useLocate';
import { useSetting } from '@/hooks/useSettings';
import { filterEntries, sortEntries, type ListEntry, type SortOrder } from './listQuery';
import { SortButton } from './SortButton';

interface SearchableListProps<Item> {
  title: string;
  searchLabel: string;
  entries: ListEntry<Item>[];
  /** The order that `entries` are in. */
  defaultOrder: 'newest' | 'upcoming';
  /** Buttons beside the search field. */
  actions: ReactNode;
  renderRow(item: Item): ReactElement;
}

export function SearchableList<Item extends { id: string }>({
  title,
  searchLabel,
  entries,
  defaultOrder,
  actions,
  renderRow,
}: SearchableListProps<Item>) {
  const { t } = useTranslation('spots');
  const format = useFormat();
  const origin = useSetting('lastPosition');
  const { locate } = useLocate();
  const listRef = useRef<FlashListRef<Item>>(null);
  const [query, setQuery] = useState('');
  const [order, setOrder] = useState<SortOrder>(defaultOrder);

  const sortedEntries = useMemo(
    () => sortEntries(entries, order, origin),
    [entries, order, origin],
  );
  // Not deferred: after an interrupted render of longer data, FlashList passes undefined items.
  const items = useMemo(() => filterEntries(sortedEntries, query), [sortedEntries, query]);

  const scrollToTop = () => listRef.current?.scrollToOffset({ offset: 0, animated: false });

  function changeQuery(text: string) {
    setQuery(text);
    scrollToTop();
  }

  async function changeOrder(newOrder: SortOrder) {
    setOrder(newOrder);
    scrollToTop();
    if (newOrder !== 'nearest') return;
    const position = (await locate()) ?? origin;
    if (!position) setOrder(order);
  }

  const clearSearch = { label: t('list.clearSearch'), onPress: () => changeQuery('') };
  const matchCount = t('list.matchCount', {
    matches: format.number(items.length),
    total: format.number(entries.length),
  });

  return (
    <>
      <View className="flex-row gap-2 px-4 pb-1">
        <TextField
          role="searchbox"
          label={searchLabel}
          hideLabel
          placeholder={searchLabel}
          glyph={Search}
          autoCorrect={false}
          returnKeyType="search"
          value={query}
          onChangeText={changeQuery}
          suffix={
            query ? <IconButton kind="plain" glyph={X} className="-mr-3" {...clearSearch} /> : null
          }
          className="flex-1"
        />
        {actions}
      </View>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => renderRow(item)}
        maintainVisibleContentPosition={{ disabled: true }}
        onScrollBeginDrag={Keyboard.dismiss}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <SectionHeader
            title={query ? matchCount : title}
            className="px-4"
            aside={
              <SortButton
                orders={[defaultOrder, 'name', 'nearest']}
                value={order}
                onChange={changeOrder}
              />
            }
          />
        }
        ListEmptyComponent={
          <View className="px-4 pb-4">
            <EmptyCard glyph={SearchX} title={t('list.noMatch')} text={t('list.noMatchHint')} />
          </View>
        }
      />
    </>
  );
}
