import { downloadPersonalData } from '@halal/contracts/account';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useUserScope } from '../../data/scope.ts';
import { ActionRow } from '../../ui/action-row.tsx';

const ERROR_TEXTS = { rate_limited: "You've exported your data several times. Try again in an hour." };

export function ExportRow(): ReactNode {
  const { client, services } = useUserScope();

  async function shareExport(): Promise<void> {
    const content = await downloadPersonalData(client);
    await services.sharing.shareFile({
      name: 'halal-directory-data.json',
      mimeType: 'application/json',
      content,
      encoding: 'utf8',
    });
  }

  return (
    <ActionRow
      icon={Download}
      title="Export my data"
      subtitle="Everything we hold about you, in one file"
      perform={shareExport}
      errorTexts={ERROR_TEXTS}
    />
  );
}
