import FileText from 'lucide-react-native/icons/file-text';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import QrCode from 'lucide-react-native/icons/qr-code';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { HeroCard, RowGroup } from '../../ui/card.tsx';
import { IconBadge } from '../../ui/icon.tsx';
import { Column } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/rows.tsx';
import { SectionHeader } from '../../ui/section-header.tsx';
import { Text } from '../../ui/text.tsx';

const BENEFITS = [
  { icon: MapPin, title: 'Be found nearby', subtitle: 'Keep your photos, hours and halal details right.' },
  { icon: QrCode, title: 'Get paid by scan', subtitle: 'One QR code at the counter, settled every week.' },
  { icon: TicketPercent, title: 'Publish deals', subtitle: 'We tell everyone who has you as a favorite.' },
];

export function Introduction(): ReactNode {
  return (
    <>
      <HeroCard style={styles.hero}>
        <Text variant="title" color="onHero">
          Meet the people looking for you
        </Text>
        <Text color="onHeroMuted">For halal and Muslim-owned businesses. Applying takes about five minutes.</Text>
      </HeroCard>
      <Column>
        {BENEFITS.map(({ icon, title, subtitle }) => (
          <ListRow key={title} title={title} subtitle={subtitle} leading={<IconBadge source={icon} />} />
        ))}
      </Column>
      <SectionHeader title="Have these ready" />
      <RowGroup>
        <ListRow
          icon={FileText}
          title="Proof that you run the business"
          subtitle="And your halal certificate, if you have one"
        />
        <ListRow icon={Landmark} title="Bank details for your payouts" />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({ hero: { gap: 8, paddingVertical: 24 } });
