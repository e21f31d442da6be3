import type { Cause } from '@halal/contracts/causes';
import { router, useLocalSearchParams } from 'expo-router';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { formatQuantity } from '../../ui/format.ts';
import { QueryView } from '../../ui/query-view.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Skeleton, SkeletonBlock } from '../../ui/skeleton.tsx';
import { Tag } from '../../ui/tag.tsx';
import { Text } from '../../ui/text.tsx';
import { RADIUS } from '../../ui/theme.ts';
import { useMemberGate } from '../auth/session.ts';
import { INACTIVE_CAUSE_TEXT } from '../payments/error-texts.ts';
import { CauseCover } from '../transactions/payee-cover.tsx';
import { CauseProgress } from './cause-progress.tsx';
import { useCause } from './queries.ts';

const COVER_HEIGHT = 220;

function CauseDetail({ cause }: { cause: Cause }): ReactNode {
  const percent = Math.floor((100 * cause.raisedMinor) / cause.goalMinor);
  return (
    <>
      <CauseCover photo={cause.photo} width="100%" height={COVER_HEIGHT} radius={RADIUS.hero} isFullSize />
      <Text variant="title" role="heading">
        {cause.title}
      </Text>
      {!cause.isActive && <Banner message={INACTIVE_CAUSE_TEXT} />}
      <Card>
        <CauseProgress cause={cause}>
          <Tag tone="brand" label={percent >= 100 ? 'Goal reached' : `${percent}%`} />
        </CauseProgress>
        <Text variant="caption" color="textMuted">
          {cause.isActive && cause.donationCount === 0
            ? 'Be the first to give'
            : formatQuantity(cause.donationCount, 'donation')}
        </Text>
      </Card>
      <Text style={styles.description}>{cause.description}</Text>
    </>
  );
}

export function CauseScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCause(id);
  const runAsMember = useMemberGate();
  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={COVER_HEIGHT} radius={RADIUS.hero} />
      <SkeletonBlock width="70%" height={28} />
      <SkeletonBlock height={104} radius={RADIUS.card} />
    </Skeleton>
  );
  return (
    <Screen
      onRefresh={query.refresh}
      footer={
        query.data?.isActive && (
          <Button label="Donate" icon={HandHeart} onPress={() => runAsMember(() => router.push(`/donate/${id}`))} />
        )
      }
    >
      <QueryView query={query} skeleton={skeleton}>
        {(cause) => <CauseDetail cause={cause} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ description: { fontSize: 16, lineHeight: 24 } });
