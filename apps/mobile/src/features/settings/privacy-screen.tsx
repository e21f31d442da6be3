import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ExternalLink from 'lucide-react-native/icons/external-link';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MapIcon from 'lucide-react-native/icons/map';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Sprout from 'lucide-react-native/icons/sprout';
import Store from 'lucide-react-native/icons/store';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useServices } from '../../device/services.ts';
import { HeroCard } from '../../ui/card.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Column } from '../../ui/layout.tsx';
import { RowSection } from '../../ui/row-section.tsx';
import { ListRow } from '../../ui/rows.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';

const PROMISES = [
  {
    icon: MapPinOff,
    title: 'Your location is never stored',
    subtitle: 'Only Discover reads it, and rounds it to about 100 m before it leaves your phone.',
  },
  {
    icon: EyeOff,
    title: 'Businesses never see who paid',
    subtitle: 'They see an amount, a time and a confirmation code.',
  },
  { icon: CreditCard, title: 'We never see your card', subtitle: "You enter it on the payment provider's own page." },
  { icon: ChartNoAxesColumn, title: 'No analytics, no ads', subtitle: 'Nobody else tracks what you do here.' },
];

const STORED_DATA = [
  { icon: UserRound, title: 'Your name and e-mail address', subtitle: 'To sign you in and tell you about decisions.' },
  {
    icon: Sprout,
    title: 'What you do in the app',
    subtitle: 'Saved places, visits, payments, donations, points and anything you send us. Trending shows only totals.',
  },
  {
    icon: Store,
    title: 'If you list a business',
    subtitle: 'Your documents, which only you and our team can open, and your payout details, encrypted.',
  },
];

const CREDITS = [
  {
    title: '© OpenStreetMap contributors',
    subtitle: 'Some listings, under the Open Database License. Each names its source.',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    title: 'GeoNames',
    subtitle: 'Towns and cities, under CC BY 4.0 and 3.0.',
    url: 'https://www.geonames.org/about.html',
  },
];

export function PrivacyScreen(): ReactNode {
  const { links } = useServices();
  return (
    <Screen title="Privacy and credits">
      <HeroCard>
        <Column gap={6}>
          <Text variant="section" color="onHero">
            Where you eat, shop and give is your own business.
          </Text>
          <Text color="onHeroMuted">
            We keep only what the app needs. You can export or delete it whenever you like.
          </Text>
        </Column>
      </HeroCard>
      <RowSection title="How we protect you">
        {PROMISES.map((row) => (
          <ListRow key={row.title} {...row} />
        ))}
      </RowSection>
      <RowSection title="What we keep, linked to you">
        {STORED_DATA.map((row) => (
          <ListRow key={row.title} {...row} />
        ))}
      </RowSection>
      <RowSection title="What others see">
        <ListRow
          icon={MapIcon}
          title="The map comes from Apple or Google"
          subtitle="They can see which area your map shows, under their own privacy terms."
        />
      </RowSection>
      <RowSection title="Data credits">
        {CREDITS.map(({ url, ...row }) => (
          <ListRow
            key={url}
            {...row}
            trailing={<Icon source={ExternalLink} size={18} color="textMuted" />}
            onPress={() => links.openBrowser(url)}
          />
        ))}
      </RowSection>
    </Screen>
  );
}
