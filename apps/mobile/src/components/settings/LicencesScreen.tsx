import { FlashList } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { FormSheet } from '@/components/ui/FormSheet';
import { RowBones, Skeleton } from '@/components/ui/Loading';
import { Row } from '@/components/ui/Rows';
import { Screen, ScreenHeader } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { LicenceGroup } from './licenceGroup';

interface LicenceNotice {
  name: string;
  licence?: string;
  text: string;
}

const getSortKey = ({ name }: LicenceNotice) => name.replace('@', '').toLowerCase();

async function loadNotices(): Promise<LicenceNotice[]> {
  const groups: LicenceGroup[] = (await import('../../../assets/licences.json')).default;
  return groups
    .flatMap(({ names, licence, text }) =>
      names.map((name) => ({ name, licence: licence ?? undefined, text })),
    )
    .sort((a, b) => (getSortKey(a) < getSortKey(b) ? -1 : 1));
}

function RowSeparator() {
  return <View className="ml-4 h-px bg-outline" />;
}

function NoticeList({ notices }: { notices: LicenceNotice[] }) {
  const [openNotice, setOpenNotice] = useState<LicenceNotice | null>(null);
  return (
    <View className="mx-4 mb-4 flex-1 overflow-hidden rounded-xl border border-outline bg-card">
      <FlashList
        data={notices}
        ItemSeparatorComponent={RowSeparator}
        renderItem={({ item }) => (
          <Row
            label={item.name}
            detail={item.licence}
            onPress={item.text ? () => setOpenNotice(item) : undefined}
          />
        )}
      />
      {openNotice && (
        <FormSheet
          title={openNotice.name}
          subtitle={openNotice.licence}
          onClose={() => setOpenNotice(null)}
        >
          <Text selectable>{openNotice.text}</Text>
        </FormSheet>
      )}
    </View>
  );
}

export function LicencesScreen() {
  const { t } = useTranslation(['settings', 'common']);
  const {
    data: notices,
    isPending,
    isError,
    refetch,
  } = useQuery({ queryKey: ['licences'], queryFn: loadNotices });
  return (
    <Screen scrolls={!notices} header={<ScreenHeader title={t('licences.title')} />}>
      {notices && <NoticeList notices={notices} />}
      {isPending && (
        <Skeleton>
          <RowBones count={8} />
        </Skeleton>
      )}
      {isError && (
        <EmptyCard
          glyph={CloudOff}
          accent="amber"
          title={t('licences.failedTitle')}
          text={t('licences.failedText')}
          actions={[{ label: t('common:retry'), onPress: () => void refetch() }]}
        />
      )}
    </Screen>
  );
}
