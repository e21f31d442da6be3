import { getUsualIntervals, hasUniformHours, setOpenDayIntervals } from '@halal/domain/hours-editing';
import type { OpeningInterval } from '@halal/domain/opening-hours';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useServices } from '../../../device/services.ts';
import { Card, RowGroup } from '../../../ui/card.tsx';
import { Field } from '../../../ui/field.tsx';
import { WEEKDAY_NAMES } from '../../../ui/format.ts';
import { Column, Row } from '../../../ui/layout.tsx';
import { SwitchRow } from '../../../ui/rows.tsx';
import { SegmentedControl } from '../../../ui/segmented-control.tsx';
import { Text } from '../../../ui/text.tsx';
import { MIN_TOUCH_SIZE, useColors } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/touchable.tsx';
import { useIsLargeText } from '../../../ui/use-is-large-text.ts';
import { IntervalsEditor } from './intervals-editor.tsx';
import { replaceItem } from './lists.ts';

const MODE_CHOICES = [
  { value: true, label: 'Same every day' },
  { value: false, label: 'Day by day' },
];

/** From this window width, the seven days fit on one line at a size that a thumb can hit. */
const SINGLE_LINE_WINDOW_WIDTH = 375;

interface WeekProps {
  weekly: OpeningInterval[][];
  onChange: (weekly: OpeningInterval[][]) => void;
}

/** A day that opens takes the usual hours, which most often are right already. */
function setDayOpen(weekly: OpeningInterval[][], dayIndex: number, isOpen: boolean): OpeningInterval[][] {
  return replaceItem(weekly, dayIndex, isOpen ? getUsualIntervals(weekly) : []);
}

function UniformWeek({ weekly, onChange }: WeekProps): ReactNode {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const fitsOneLine = useWindowDimensions().width >= SINGLE_LINE_WINDOW_WIDTH && !isLargeText;
  const dayWidthStyle = fitsOneLine ? styles.seventhWidth : styles.quarterWidth;
  const hasOpenDay = weekly.some((intervals) => intervals.length > 0);
  return (
    <Card style={styles.uniformCard}>
      <Field label="Open on">
        <Row gap={4} isWrapping>
          {WEEKDAY_NAMES.map((dayName, dayIndex) => {
            const isOpen = Boolean(weekly[dayIndex]?.length);
            return (
              <Touchable
                key={dayName}
                role="checkbox"
                aria-label={dayName}
                aria-checked={isOpen}
                hitSlop={2}
                onPress={() => onChange(setDayOpen(weekly, dayIndex, !isOpen))}
                style={[styles.day, dayWidthStyle, { backgroundColor: isOpen ? colors.brand : colors.surfaceMuted }]}
              >
                <Text variant="tag" color={isOpen ? 'onBrand' : 'textMuted'} isCentered>
                  {dayName.slice(0, 3)}
                </Text>
              </Touchable>
            );
          })}
        </Row>
      </Field>
      {hasOpenDay ? (
        <Field label="Hours" hint="Close for a break, such as Jumu'ah? Tap + to add more hours.">
          <IntervalsEditor
            name="Open days"
            intervals={getUsualIntervals(weekly)}
            onChange={(intervals) => onChange(setOpenDayIntervals(weekly, intervals))}
          />
        </Field>
      ) : (
        <Text color="textMuted">Choose the days that you open.</Text>
      )}
    </Card>
  );
}

function DayByDayWeek({ weekly, onChange }: WeekProps): ReactNode {
  return (
    <RowGroup>
      {WEEKDAY_NAMES.map((dayName, dayIndex) => {
        const intervals = weekly[dayIndex] ?? [];
        const isOpen = intervals.length > 0;
        return (
          <Column key={dayName} style={isOpen && styles.openDay}>
            <SwitchRow
              title={dayName}
              subtitle={isOpen ? undefined : 'Closed'}
              value={isOpen}
              onChange={(isNowOpen) => onChange(setDayOpen(weekly, dayIndex, isNowOpen))}
            />
            <IntervalsEditor
              name={dayName}
              intervals={intervals}
              onChange={(nextIntervals) => onChange(replaceItem(weekly, dayIndex, nextIntervals))}
            />
          </Column>
        );
      })}
    </RowGroup>
  );
}

export function WeekEditor({ weekly, onChange }: WeekProps): ReactNode {
  const { dialogs } = useServices();
  const [isUniform, setIsUniform] = useState(() => hasUniformHours(weekly));

  async function changeMode(isNowUniform: boolean): Promise<void> {
    if (isNowUniform && !hasUniformHours(weekly)) {
      const isConfirmed = await dialogs.confirm({
        title: 'Use the same hours every day?',
        message: 'Each open day will get the hours of the first one.',
        confirmLabel: 'Use the same hours',
      });
      if (!isConfirmed) return;
      onChange(setOpenDayIntervals(weekly, getUsualIntervals(weekly)));
    }
    setIsUniform(isNowUniform);
  }

  const Week = isUniform ? UniformWeek : DayByDayWeek;
  return (
    <Column gap={12}>
      <SegmentedControl choices={MODE_CHOICES} value={isUniform} onChange={(value) => void changeMode(value)} />
      <Week weekly={weekly} onChange={onChange} />
    </Column>
  );
}

const styles = StyleSheet.create({
  uniformCard: { gap: 20 },
  day: { minHeight: MIN_TOUCH_SIZE, borderRadius: 12, justifyContent: 'center' },
  seventhWidth: { flex: 1 },
  quarterWidth: { width: '23.5%' },
  openDay: { paddingBottom: 12 },
});
