import type { HalalClaim } from '@halal/contracts/listings';
import type { ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useServices } from '../../../device/services.ts';
import { TextButton } from '../../../ui/button.tsx';
import { RowGroup } from '../../../ui/card.tsx';
import { Column, Row } from '../../../ui/layout.tsx';
import { SwitchRow } from '../../../ui/rows.tsx';
import { FormTextField } from '../../../ui/text-field.tsx';
import { PickerRow } from '../date-range-rows.tsx';
import { useToday } from '../use-today.ts';
import { OptionalTextField } from './optional-text-field.tsx';

export const NO_CERTIFICATE = { certifier: null, certificateNumber: null, certificateExpiresOn: null };

function ExpiryRow(): ReactNode {
  const { field } = useController<HalalClaim, 'certificateExpiresOn'>({ name: 'certificateExpiresOn' });
  const { DateTimeInput } = useServices().dialogs;
  const today = useToday();
  const input = field.value ? (
    <Row gap={16}>
      <TextButton label="Clear" accessibilityLabel="Clear the expiry date" onPress={() => field.onChange(null)} />
      <DateTimeInput mode="date" accessibilityLabel="Expiry date" value={field.value} onChange={field.onChange} />
    </Row>
  ) : (
    <TextButton label="Add date" accessibilityLabel="Add an expiry date" onPress={() => field.onChange(today)} />
  );
  return <PickerRow label="Expires">{input}</PickerRow>;
}

export function CertificateFields(): ReactNode {
  const { control, setValues } = useFormContext<HalalClaim>();
  const hasCertificate = useWatch({ control, name: 'certifier' }) !== null;
  return (
    <RowGroup>
      <SwitchRow
        title="We have a halal certificate"
        subtitle="You show as certified once our team has checked it."
        value={hasCertificate}
        onChange={(isOn) => setValues({ ...NO_CERTIFICATE, certifier: isOn ? '' : null }, { shouldDirty: true })}
      />
      {hasCertificate && (
        <Column gap={16} style={styles.textFields}>
          <FormTextField control={control} name="certifier" label="Certified by" autoCapitalize="words" />
          <OptionalTextField
            name="certificateNumber"
            label="Certificate number"
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </Column>
      )}
      {hasCertificate && <ExpiryRow />}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ textFields: { paddingVertical: 16 } });
