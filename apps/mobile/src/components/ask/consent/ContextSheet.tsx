import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/ui/FormSheet';
import type { AiProviderId } from '@/db/schema/settings';
import { useProviderName } from '../providers/useAiProvider';
import { ContextView, type ContextViewProps } from './ContextView';

interface ContextSheetProps extends ContextViewProps {
  title: string;
  recipient: AiProviderId;
  onClose(): void;
}

export function ContextSheet({ title, recipient, onClose, ...request }: ContextSheetProps) {
  const { t } = useTranslation('ask');
  const provider = useProviderName(recipient);
  return (
    <FormSheet title={title} subtitle={t('context.subtitle', { provider })} onClose={onClose}>
      <ContextView {...request} />
    </FormSheet>
  );
}
