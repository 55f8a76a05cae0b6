import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Clock from 'lucide-react-native/icons/clock';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { SortOrder } from './listQuery';
import { MenuSheet, type MenuItem } from './MenuSheet';

const SORT_GLYPHS = {
  newest: Clock,
  upcoming: CalendarClock,
  name: ArrowDownAZ,
  nearest: LocateFixed,
};

interface SortButtonProps {
  orders: SortOrder[];
  value: SortOrder;
  onChange(order: SortOrder): void;
}

export function SortButton({ orders, value, onChange }: SortButtonProps) {
  const { t } = useTranslation('spots');
  const [isOpen, setOpen] = useState(false);
  const items = orders.map((order): MenuItem => ({
    label: t(`sort.${order}`),
    glyph: order === value ? Check : SORT_GLYPHS[order],
    tone: order === value ? 'green' : undefined,
    onPress: () => onChange(order),
  }));

  return (
    <>
      <Touchable
        label={`${t('sort.title')}: ${t(`sort.${value}`)}`}
        onPress={() => setOpen(true)}
        className="flex-row items-center gap-1"
      >
        <Text variant="label" weight="regular" tone="quiet">
          {t(`sort.${value}`)}
        </Text>
        <Icon glyph={ChevronDown} size={14} />
      </Touchable>
      {isOpen && <MenuSheet title={t('sort.title')} items={items} onClose={() => setOpen(false)} />}
    </>
  );
}
