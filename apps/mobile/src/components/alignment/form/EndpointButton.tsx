import type { Endpoint } from '@fellglow/core/alignment/shot';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { usePlaceName } from '@/hooks/usePlaceName';
import type { EndpointRole } from './values';

interface EndpointButtonProps {
  endpointRole: EndpointRole;
  name: string;
  detail: string;
  onPress(): void;
}

export function EndpointButton({ endpointRole, name, detail, onPress }: EndpointButtonProps) {
  const { t } = useTranslation('alignment');
  const caption = t(`form.${endpointRole}`);
  const alignClass = endpointRole === 'subject' ? 'text-right' : '';
  return (
    <Touchable onPress={onPress} frameClassName="flex-1">
      <Text variant="overline" tone="quiet" className={alignClass}>
        {caption}
      </Text>
      <Text variant="rowTitle" tone="green" numberOfLines={2} className={alignClass}>
        {name}
      </Text>
      <Text variant="meta" tone="quiet" className={alignClass}>
        {detail}
      </Text>
    </Touchable>
  );
}

export function ChosenEndpointButton({
  endpoint,
  ...button
}: Pick<EndpointButtonProps, 'endpointRole' | 'onPress'> & { endpoint: Endpoint }) {
  const { t } = useTranslation('alignment');
  const format = useFormat();
  const { elevationM, heightM } = endpoint;
  const height = format.height(heightM, heightM > 0 && heightM < 10 ? 1 : 0);
  const detail =
    elevationM === null ? t('form.noGround') : `${format.height(elevationM)} + ${height}`;
  return <EndpointButton {...button} name={usePlaceName(endpoint)} detail={detail} />;
}
