import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { joinFacts } from '@/i18n/formatter';
import { USER_TABLES } from '@/userData/tables';
import type { RowCounts } from '@/userData/userData';

interface CountColumn {
  title: string;
  rowCounts: RowCounts;
}

const CELL_CLASS = 'min-w-16 text-right';

/** One line for each user table that has a `labelKey`, with its row count in each column. */
export function RowCountTable({ columns }: { columns: CountColumn[] }) {
  const { t } = useTranslation('settings');
  const format = useFormat();
  return (
    <View className="gap-1 rounded-[10px] bg-well px-3 py-2.5">
      <View aria-hidden className="flex-row justify-end">
        {columns.map(({ title }) => (
          <Text key={title} variant="overline" tone="quiet" className={CELL_CLASS}>
            {title}
          </Text>
        ))}
      </View>
      {USER_TABLES.map(({ name, labelKey }) => {
        if (!labelKey) return null;
        const label = t(`tables.${labelKey}`);
        const spokenCounts = columns.map(({ title, rowCounts }) => `${title} ${rowCounts[name]}`);
        return (
          <View
            key={name}
            accessible
            role="group"
            aria-label={joinFacts(label, ...spokenCounts)}
            className="flex-row"
          >
            <Text className="flex-1">{label}</Text>
            {columns.map(({ title, rowCounts }) => (
              <Text key={title} mono weight="medium" className={CELL_CLASS}>
                {format.number(rowCounts[name])}
              </Text>
            ))}
          </View>
        );
      })}
    </View>
  );
}
