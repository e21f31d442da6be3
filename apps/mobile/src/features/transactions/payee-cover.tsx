import type { Transaction } from '@halal/contracts/transactions';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import type { ReactNode } from 'react';
import { StyleSheet, type DimensionValue } from 'react-native';
import { HeroCard } from '../../ui/card.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Column } from '../../ui/layout.tsx';
import { Photo } from '../../ui/photo.tsx';
import { RADIUS } from '../../ui/theme.ts';
import { BusinessCover } from '../businesses/business-cover.tsx';

/** A business or a cause: exactly one is set. */
export type Payee = Pick<Transaction, 'business' | 'cause'>;

interface CauseCoverProps {
  photo: string | null;
  height: number;
  width?: DimensionValue;
  radius?: number;
  isFullSize?: boolean;
}

export function CauseCover({
  photo,
  height,
  width = height,
  radius = RADIUS.input,
  isFullSize,
}: CauseCoverProps): ReactNode {
  return (
    <HeroCard style={[styles.cause, { width, height, borderRadius: radius }]}>
      <Column>
        <Icon source={HandHeart} size={Math.min(height * 0.45, 56)} color="onHeroAccent" />
      </Column>
      {photo && <Photo path={photo} isFullSize={isFullSize} style={StyleSheet.absoluteFill} />}
    </HeroCard>
  );
}

export function PayeeCover({ payee, size }: { payee: Payee; size: number }): ReactNode {
  return payee.business ? (
    <BusinessCover business={payee.business} height={size} />
  ) : (
    <CauseCover photo={payee.cause?.photo ?? null} height={size} />
  );
}

const styles = StyleSheet.create({ cause: { padding: 0, alignItems: 'center', justifyContent: 'center' } });
