import type { AiRequest } from '@fellglow/core/api/ai';
import FileText from 'lucide-react-native/icons/file-text';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { grantConsent } from '@/ai/consent';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormSheet } from '@/components/ui/FormSheet';
import { IconListItem } from '@/components/ui/IconListItem';
import type { AiProviderId } from '@/db/schema/settings';
import { useWrite } from '@/hooks/useWrite';
import { useProviderName } from '../providers/useAiProvider';
import { ContextView } from './ContextView';

export interface ConsentRequest {
  recipient: AiProviderId;
  /** Absent for a key check, which sends only the key. */
  request?: AiRequest;
}

interface ConsentSheetProps extends ConsentRequest {
  onClose(isGranted: boolean): void;
}

export function ConsentSheet({ recipient, request, onClose }: ConsentSheetProps) {
  const { t } = useTranslation('ask');
  const provider = useProviderName(recipient);
  const consent = useWrite(grantConsent);
  const [showsContext, setShowsContext] = useState(false);
  const recipientKind = recipient === 'builtin' ? 'builtin' : 'own';

  function declineConsent(): void {
    if (!consent.isPending) onClose(false);
  }

  return (
    <FormSheet
      title={t(`consent.title.${recipientKind}`, { provider })}
      subtitle={t('consent.subtitle')}
      onClose={declineConsent}
      footer={
        <>
          <Button
            label={t('consent.allow')}
            busy={consent.isPending}
            onPress={() => consent.mutate(recipient, { onSuccess: () => onClose(true) })}
          />
          <Button kind="outlined" label={t('consent.decline')} onPress={declineConsent} />
        </>
      }
    >
      <Card className="gap-3.5 p-3.5">
        <IconListItem
          glyph={Sparkles}
          accent="blue"
          title={t('consent.recipient.title')}
          text={t(`consent.recipient.${recipientKind}`, { provider })}
        />
        <IconListItem
          glyph={Send}
          accent="amber"
          title={t('consent.sent.title')}
          text={t('consent.sent.text')}
        />
        <IconListItem
          glyph={ShieldCheck}
          accent="green"
          title={t('consent.kept.title')}
          text={t('consent.kept.text')}
        />
      </Card>
      {request && showsContext && <ContextView {...request} />}
      {request && !showsContext && (
        <Button
          kind="link"
          glyph={FileText}
          label={t('context.title')}
          onPress={() => setShowsContext(true)}
          className="-mb-4 -mt-2"
        />
      )}
    </FormSheet>
  );
}
