import type { OwnedBusiness } from '@halal/contracts/dashboard';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactNode } from 'react';
import { useUserScope } from '../../data/scope.ts';
import { useAction } from '../../data/use-action.ts';
import { Banner, ErrorBanner } from '../../ui/banner.tsx';
import { changeAcceptsPayments } from './queries.ts';

function PausedNotice({ businessId }: { businessId: string }): ReactNode {
  const scope = useUserScope();
  const resume = useAction(() => changeAcceptsPayments(scope, businessId, true));
  return (
    <>
      <Banner
        tone="accent"
        icon={CirclePause}
        message="Payments are paused. Customers can't pay you in the app."
        actions={[{ label: 'Resume payments', onPress: resume.run }]}
      />
      <ErrorBanner message={resume.errorText} />
    </>
  );
}

/** Says why `business` cannot be paid, and renders nothing while it can. */
export function AvailabilityNotice({ business }: { business: OwnedBusiness }): ReactNode {
  if (business.status === 'suspended') {
    return (
      <Banner
        tone="danger"
        icon={Ban}
        message="This listing is suspended. It's hidden from the directory and can't take payments. What you've already earned is still paid out."
        actions={[{ label: 'Contact the team', onPress: () => router.push('/feedback') }]}
      />
    );
  }
  return business.acceptsPayments ? null : <PausedNotice businessId={business.id} />;
}
