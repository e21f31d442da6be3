import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { HeroCard } from '../../ui/card.tsx';
import { formatCount, formatQuantity } from '../../ui/format.ts';
import { Icon } from '../../ui/icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { Touchable } from '../../ui/touchable.tsx';

interface PointsCardProps {
  pointsBalance: number;
  linkLabel: string;
  onPress: () => void;
}

export function PointsCard({ pointsBalance, linkLabel, onPress }: PointsCardProps): ReactNode {
  return (
    <Touchable aria-label={`${formatQuantity(pointsBalance, 'point')}. ${linkLabel}`} onPress={onPress}>
      <HeroCard>
        <Row gap={16} isWrapping style={styles.content}>
          <Column>
            <Text color="onHeroMuted">Points</Text>
            <Text variant="amount" color="onHeroAccent">
              {formatCount(pointsBalance)}
            </Text>
          </Column>
          <Row gap={2}>
            <Text variant="bodyStrong" color="onHero">
              {linkLabel}
            </Text>
            <Icon source={ChevronRight} size={18} color="onHero" />
          </Row>
        </Row>
      </HeroCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'space-between' } });
