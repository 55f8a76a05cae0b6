import type { AlignmentOrder } from '@fellglow/core/alignment/order';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '@/components/ui/Choices';
import { FormSheet } from '@/components/ui/FormSheet';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { joinFacts } from '@/i18n/formatter';

interface OrderPickerProps {
  orders: readonly AlignmentOrder[];
  order: AlignmentOrder;
  onChange(order: AlignmentOrder): void;
}

export function OrderPicker({ orders, order, onChange }: OrderPickerProps) {
  const { t } = useTranslation('alignment');
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Touchable
        label={joinFacts(t('order.title'), t(`order.${order}`))}
        onPress={() => setOpen(true)}
        className="flex-row items-center gap-1"
      >
        <Text variant="meta" tone="quiet">
          {t(`order.${order}`)}
        </Text>
        <Icon glyph={ChevronDown} size={14} />
      </Touchable>
      {isOpen && (
        <FormSheet title={t('order.title')} onClose={() => setOpen(false)}>
          <ChoiceChips
            label={t('order.title')}
            choices={orders.map((value) => ({ value, label: t(`order.${value}`) }))}
            value={order}
            onChange={(value) => {
              setOpen(false);
              onChange(value);
            }}
          />
        </FormSheet>
      )}
    </>
  );
}
