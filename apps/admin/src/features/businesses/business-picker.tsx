import { listAdminBusinesses, type AdminBusiness } from '@halal/contracts/admin-businesses';
import { Combobox, Loader, TextInput, useCombobox } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { Search } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { getErrorMessage } from '../../api/error-messages.ts';
import { useQuery } from '../../api/use-query.ts';
import { MAX_SEARCH_LENGTH, SEARCH_DEBOUNCE_MS } from '../../ui/filters.tsx';
import { BusinessCell } from './business-cell.tsx';

interface BusinessPickerProps {
  label: string;
  excludedIds: string[];
  onPick: (business: AdminBusiness) => void;
}

/** Searches the listed businesses by name. */
export function BusinessPicker({ label, excludedIds, onPick }: BusinessPickerProps): ReactNode {
  const combobox = useCombobox();
  const [text, setText] = useState('');
  const [search] = useDebouncedValue(text.trim(), SEARCH_DEBOUNCE_MS);
  const { data, error, isLoading } = useQuery(search ? ['business-picker', search] : null, (client) =>
    listAdminBusinesses(client, { search, status: 'approved' }),
  );
  const businesses = data?.items.filter(({ id }) => !excludedIds.includes(id)) ?? [];

  function pickBusiness(id: string): void {
    const business = businesses.find((candidate) => candidate.id === id);
    if (business) onPick(business);
    setText('');
    combobox.closeDropdown();
  }

  return (
    <Combobox store={combobox} shadow="md" onOptionSubmit={pickBusiness}>
      <Combobox.Target>
        <TextInput
          aria-label={label}
          placeholder={label}
          radius="xl"
          maxLength={MAX_SEARCH_LENGTH}
          leftSection={<Search size={16} />}
          rightSection={isLoading && <Loader size={16} />}
          value={text}
          onChange={({ target }) => {
            setText(target.value);
            combobox.openDropdown();
            combobox.resetSelectedOption();
          }}
          onBlur={() => combobox.closeDropdown()}
        />
      </Combobox.Target>
      <Combobox.Dropdown hidden={!text || !(data || error)}>
        <Combobox.Options aria-label="Matching businesses" mah={300} style={{ overflowY: 'auto' }}>
          {businesses.map((business) => (
            <Combobox.Option key={business.id} value={business.id}>
              <BusinessCell business={business} />
            </Combobox.Option>
          ))}
          {businesses.length === 0 && (
            <Combobox.Empty>
              {error ? getErrorMessage(error) : 'No other listed business has that name.'}
            </Combobox.Empty>
          )}
        </Combobox.Options>
      </Combobox.Dropdown>
    </Combobox>
  );
}
