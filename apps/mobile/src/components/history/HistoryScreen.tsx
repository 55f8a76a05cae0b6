import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { openPrediction } from '@/components/conditions/openPrediction';
import { ListPlaceholder } from '@/components/spots/list/ListPlaceholder';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { Screen, ScreenHeader } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { JudgedEntry } from '@/history/queries';
import { getRowPlace } from '@/history/snapshot';
import { useHistoryLists } from '@/history/useHistory';
import { useNowMs } from '@/hooks/useNow';
import { links } from '@/utils/links';
import { listHistoryItems } from './historyItems';
import { HistoryListItem } from './HistoryListItem';
import { JudgementSheet } from './JudgementSheet';

const LIST_PADDING = { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 24 };

export function HistoryScreen() {
  const { t } = useTranslation('history');
  const nowMs = useNowMs();
  const { data: lists, isPending } = useHistoryLists();
  const items = useMemo(() => (lists ? listHistoryItems(lists, nowMs) : []), [lists, nowMs]);
  const [editedEntry, setEditedEntry] = useState<JudgedEntry | null>(null);

  function openJudgedPrediction({ prediction }: JudgedEntry): void {
    setEditedEntry(null);
    openPrediction(getRowPlace(prediction), prediction);
  }

  return (
    <Screen scrolls={false} header={<ScreenHeader title={t('title')} subtitle={t('subtitle')} />}>
      {items.length === 0 ? (
        <ListPlaceholder isLoading={isPending} scene="groundFog">
          <EmptyCard
            glyph={NotebookPen}
            title={t('empty.title')}
            text={t('empty.text')}
            actions={[
              { label: t('empty.action'), onPress: () => router.dismissTo(links.conditions()) },
            ]}
          />
        </ListPlaceholder>
      ) : (
        <FlashList
          data={items}
          keyExtractor={({ key }) => key}
          getItemType={({ type }) => type}
          renderItem={({ item }) => <HistoryListItem item={item} onEdit={setEditedEntry} />}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={LIST_PADDING}
          ListFooterComponent={
            <Text variant="caption" tone="quiet" className="px-4 text-center">
              {t('calibrationNote')}
            </Text>
          }
        />
      )}
      {editedEntry && (
        <JudgementSheet
          entry={editedEntry}
          onOpenPrediction={() => openJudgedPrediction(editedEntry)}
          onClose={() => setEditedEntry(null)}
        />
      )}
    </Screen>
  );
}
