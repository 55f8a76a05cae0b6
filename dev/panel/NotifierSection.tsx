import { useState } from 'react';
import { View } from 'react-native';
import { Card, SectionHeader } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { joinFacts } from '@/i18n/formatter';
import { runBackgroundTask } from '../standIns/backgroundTask';
import { simulateTap, useNotifierLog, type NotificationRecord } from '../standIns/notifier';

function RecordCard({ record }: { record: NotificationRecord }) {
  const { key, title, body, link, deliverAtMs, isCancelled } = record;
  return (
    <Card testID="notification-record" contours="none" className="px-3 pb-1 pt-2.5">
      <Text weight="semibold">{title}</Text>
      <Text variant="meta">{body}</Text>
      <Text variant="caption" mono tone={isCancelled ? 'red' : 'quiet'}>
        {joinFacts(
          isCancelled && 'Cancelled',
          deliverAtMs !== null && `Deferred to ${new Date(deliverAtMs).toUTCString()}`,
          key,
        )}
      </Text>
      <View className="flex-row flex-wrap gap-x-2">
        <Chip label="Tap now" onPress={() => simulateTap(link)} />
        <Chip
          label="Tap at next start"
          onPress={() => useNotifierLog.setState({ launchLink: link })}
        />
      </View>
    </Card>
  );
}

export function NotifierSection() {
  const records = useNotifierLog((log) => log.records);
  const [runCount, setRunCount] = useState(0);

  async function runRefresh(): Promise<void> {
    await runBackgroundTask();
    setRunCount((count) => count + 1);
  }

  return (
    <View className="gap-2">
      <View>
        <SectionHeader title="Notifier" aside={`Background runs: ${runCount}`} />
        <View className="flex-row flex-wrap gap-x-2">
          <Chip label="Run background refresh" onPress={runRefresh} />
          <Chip label="Clear log" onPress={() => useNotifierLog.setState({ records: [] })} />
        </View>
      </View>
      {records.map((record, index) => (
        <RecordCard key={index} record={record} />
      ))}
    </View>
  );
}
