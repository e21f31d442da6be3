import { MAX_CONFIRMATION_CODE_QUERY_LENGTH } from '@halal/contracts/dashboard';
import { router, useLocalSearchParams } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCurrentMinute } from '../../device/hooks.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { formatDateTime } from '../../ui/format.ts';
import { GroupedRow } from '../../ui/grouped-row.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { ScreenFrame } from '../../ui/screen.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { useDebouncedValue } from '../../ui/use-debounced-value.ts';
import { PaymentRow } from './payment-row.tsx';
import { useReceivedPayments } from './queries.ts';

export function PaymentsScreen(): ReactNode {
  const { businessId } = useLocalSearchParams<{ businessId: string }>();
  const [searchText, setSearchText] = useState('');
  const confirmationCode = useDebouncedValue(searchText.trim());
  const query = useReceivedPayments(businessId, confirmationCode);
  const currentMinute = useCurrentMinute();

  const noPayments = (
    <EmptyState
      icon={ReceiptText}
      title="No payments yet"
      message="Put your QR code on the counter, and every payment will be listed here."
      action={{ label: 'Show QR code', onPress: () => router.push(`/owner/${businessId}/qr`) }}
    />
  );
  const noResults = (
    <EmptyState
      icon={SearchX}
      title="No payment with that code"
      message="Enter the whole code from the customer's screen. If it isn't here, you haven't been paid."
      action={{ label: 'Show all payments', onPress: () => setSearchText('') }}
    />
  );

  return (
    <ScreenFrame title="Payments">
      <PagedList
        query={query}
        header={
          <View style={styles.search}>
            <SearchField
              placeholder="Find a confirmation code"
              value={searchText}
              onChange={setSearchText}
              maxLength={MAX_CONFIRMATION_CODE_QUERY_LENGTH}
            />
          </View>
        }
        empty={confirmationCode ? noResults : noPayments}
        getKey={(payment) => payment.id}
        renderItem={(payment, index) => (
          <GroupedRow isFirst={index === 0} isLast={payment === query.data?.at(-1)}>
            <PaymentRow
              businessId={businessId}
              payment={payment}
              timeText={formatDateTime(payment.paidAt, currentMinute, payment.timeZone)}
            />
          </GroupedRow>
        )}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ search: { paddingBottom: 8 } });
