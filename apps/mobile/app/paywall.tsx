import { Paywall } from '@/components/paywall/Paywall';
import { goBack } from '@/utils/navigation';

export default function PaywallRoute() {
  return <Paywall onClose={goBack} />;
}
