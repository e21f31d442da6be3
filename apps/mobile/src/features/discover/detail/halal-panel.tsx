import type { BusinessProfile } from '@halal/contracts/businesses';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Minus from 'lucide-react-native/icons/minus';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Wine from 'lucide-react-native/icons/wine';
import WineOff from 'lucide-react-native/icons/wine-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '../../../ui/button.tsx';
import { Card } from '../../../ui/card.tsx';
import { formatLocalDate } from '../../../ui/format.ts';
import { Icon, type IconSource } from '../../../ui/icon.tsx';
import { Column, Row } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/text.tsx';
import { TONE_COLORS, useColors } from '../../../ui/theme.ts';
import { useIsLargeText } from '../../../ui/use-is-large-text.ts';
import { useMemberGate } from '../../auth/session.ts';
import { getHalalTag } from '../../businesses/halal-tags.tsx';

function describeStatus(business: BusinessProfile): string {
  const { halalStatus, certifier, certificateExpiresOn } = business;
  const expiryDate = certificateExpiresOn && formatLocalDate(certificateExpiresOn);
  if (halalStatus === 'certified')
    return expiryDate ? `${certifier} · valid to ${expiryDate}` : `Certified by ${certifier}`;
  if (halalStatus === 'muslimOwned') return 'This says who owns the business. It makes no claim about food.';
  if (business.isCertificateExpired) return `Its ${certifier} certificate ran to ${expiryDate}. Ask before you order.`;
  if (business.isDeclaredByOwner) return 'The owner says it is halal. We have not seen a certificate.';
  return 'The community reports it as halal. We have not seen a certificate.';
}

/** Only what is known is listed. */
function listKnownDetails(business: BusinessProfile): { label: string; icon: IconSource }[] {
  const details: [isKnown: boolean, label: string, icon: IconSource][] = [
    [business.menuScope === 'whole', 'Whole menu halal', Check],
    [business.menuScope === 'partial', 'Only some dishes halal', CircleAlert],
    [business.servesAlcohol === false, 'No alcohol', WineOff],
    [business.servesAlcohol === true, 'Alcohol served', Wine],
    [business.isHandSlaughtered === true, 'Hand-slaughtered', Check],
    [business.isHandSlaughtered === false, 'Not hand-slaughtered', Minus],
    [business.hasPrayerSpace === true, 'Prayer space', DoorOpen],
    [business.hasPrayerSpace === false, 'No prayer space', Minus],
    [business.isMuslimOwned && business.halalStatus !== 'muslimOwned', 'Muslim-owned', MoonStar],
  ];
  return details.filter(([isKnown]) => isKnown).map(([, label, icon]) => ({ label, icon }));
}

function listProvenance({ halalStatus, certificateNumber, checkedOn, sourceAttribution }: BusinessProfile): string[] {
  const lines = [
    halalStatus === 'certified' && certificateNumber && `Certificate ${certificateNumber}`,
    checkedOn && `Checked ${formatLocalDate(checkedOn)}`,
    sourceAttribution && `Source: ${sourceAttribution}`,
  ];
  return lines.filter((line) => typeof line === 'string');
}

export function HalalPanel({ business }: { business: BusinessProfile }): ReactNode {
  const colors = useColors();
  const runAsMember = useMemberGate();
  const { label, tone, icon } = getHalalTag(business);
  const { foreground, background } = TONE_COLORS[tone];
  const details = listKnownDetails(business);
  const detailWidth = useIsLargeText() ? '100%' : '48%';

  return (
    <Card tone={tone}>
      <Row gap={12}>
        <View style={[styles.badge, { backgroundColor: colors[foreground] }]}>
          <Icon source={icon} size={22} color={background} />
        </View>
        <Column isFlexible>
          <Text variant="rowTitle" role="heading">
            {business.halalStatus === 'certified' ? 'Halal certified' : label}
          </Text>
          <Text variant="caption" color="textMuted">
            {describeStatus(business)}
          </Text>
        </Column>
      </Row>
      {details.length > 0 && (
        <Row isWrapping>
          {details.map((detail) => (
            <Row key={detail.label} gap={6} style={{ width: detailWidth }}>
              <Icon source={detail.icon} size={16} color={foreground} />
              <Text variant="captionStrong" style={styles.shrinking}>
                {detail.label}
              </Text>
            </Row>
          ))}
        </Row>
      )}
      <Row isWrapping style={styles.footer}>
        <Text variant="caption" color="textMuted" style={styles.shrinking}>
          {listProvenance(business).join('\n')}
        </Text>
        <TextButton
          label="Report a problem"
          onPress={() => runAsMember(() => router.push(`/feedback?businessId=${business.id}`))}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  badge: { width: 42, height: 42, borderRadius: 21, alignItems: 'center', justifyContent: 'center' },
  shrinking: { flexShrink: 1 },
  footer: { justifyContent: 'space-between', alignItems: 'flex-end' },
});
