import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '@/components/ui/Rows';
import { links } from '@/utils/links';

export function AboutRows() {
  const { t } = useTranslation('settings');
  return (
    <RowGroup title={t('about.title')} glyph={Info}>
      <Row
        glyph={ShieldCheck}
        label={t('privacy.title')}
        onPress={() => router.push(links.privacy)}
      />
      <Row
        glyph={ScrollText}
        label={t('credits.title')}
        onPress={() => router.push(links.credits)}
      />
    </RowGroup>
  );
}
