import type { ListingHours } from '@halal/contracts/listings';
import { DEFAULT_INTERVAL, getUsualIntervals } from '@halal/domain/hours-editing';
import type { OpeningHours } from '@halal/domain/opening-hours';
import { useState, type ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { RowGroup } from '../../../ui/card.tsx';
import { SwitchRow } from '../../../ui/rows.tsx';
import { OverridesEditor } from '../hours/overrides-editor.tsx';
import { WeekEditor } from '../hours/week-editor.tsx';
import { useToday } from '../use-today.ts';

export const DEFAULT_HOURS: OpeningHours = {
  weekly: Array.from({ length: 7 }, () => [DEFAULT_INTERVAL]),
  overrides: [],
};

export function HoursFields({ timeZone }: { timeZone?: string }): ReactNode {
  const { control } = useFormContext<ListingHours>();
  const { field, formState } = useController({ control, name: 'hours' });
  const today = useToday(timeZone);
  // Switching the hours off and on again restores them.
  const [hiddenHours, setHiddenHours] = useState(DEFAULT_HOURS);
  const hours = field.value;

  function setHasFixedHours(hasFixedHours: boolean): void {
    if (hours) setHiddenHours(hours);
    field.onChange(hasFixedHours ? hiddenHours : null);
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          title="Show opening hours"
          subtitle={hours ? undefined : 'Without them, you are left out of "Open now".'}
          value={hours !== null}
          onChange={setHasFixedHours}
        />
      </RowGroup>
      {hours && (
        <>
          <WeekEditor weekly={hours.weekly} onChange={(weekly) => field.onChange({ ...hours, weekly })} />
          <OverridesEditor
            overrides={hours.overrides}
            usualIntervals={getUsualIntervals(hours.weekly)}
            today={today}
            getLabelError={(index) => formState.errors.hours?.overrides?.[index]?.label?.message}
            onChange={(overrides) => field.onChange({ ...hours, overrides })}
          />
        </>
      )}
    </>
  );
}
