import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { HeroCard } from '../../ui/card.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Star } from '../../ui/star.tsx';
import { Text } from '../../ui/text.tsx';
import { useColors } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { useIsLargeText } from '../../ui/use-is-large-text.ts';
import { useCurrentUser } from '../auth/session.ts';

export function IdentityCard(): ReactNode {
  const user = useCurrentUser();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  if (!user?.displayName) return null;

  // Destructuring takes a whole code point, where an index would split an emoji.
  const [initial] = user.displayName.toUpperCase();
  const emailText = (
    <Text variant="caption" color="onHeroMuted">
      {user.email}
    </Text>
  );
  return (
    <Touchable
      aria-label={`${user.displayName}, ${user.email}. Change your name`}
      onPress={() => router.push('/settings/name')}
    >
      <HeroCard>
        <Row gap={14}>
          <Star size={56} color={colors.onHeroAccent}>
            <Text variant="section" color="hero" maxFontSizeMultiplier={1}>
              {initial}
            </Text>
          </Star>
          <Column isFlexible>
            <Text variant="section" color="onHero">
              {user.displayName}
            </Text>
            {!isLargeText && emailText}
          </Column>
          <Icon source={Pencil} size={18} color="onHero" />
        </Row>
        {isLargeText && emailText}
      </HeroCard>
    </Touchable>
  );
}
