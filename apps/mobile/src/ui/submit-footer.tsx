import type { ComponentProps, ReactNode } from 'react';
import type { Action } from '../data/use-action.ts';
import { useIsOnline } from '../device/hooks.ts';
import { ErrorBanner, OfflineBanner } from './banner.tsx';
import { Button } from './button.tsx';
import { Text } from './text.tsx';

interface SubmitFooterProps extends Pick<ComponentProps<typeof Button>, 'label' | 'variant' | 'icon'> {
  action: Action<[]>;
  /** Completes "Connect to …" while the phone is offline. Null when `action` needs no connection. */
  offlinePurpose: string | null;
  hasPendingUploads?: boolean;
  /** The invalid field may be scrolled out of view, so the footer says that there is one. */
  hasFieldErrors?: boolean;
}

function getNote(hasPendingUploads: boolean, hasFieldErrors: boolean): string | null {
  if (hasPendingUploads) return 'Finish or cancel your upload first.';
  return hasFieldErrors ? 'Some details are missing or need correcting.' : null;
}

/** A screen's pinned button, under the reason that it failed or cannot be pressed. */
export function SubmitFooter({
  action,
  offlinePurpose,
  hasPendingUploads = false,
  hasFieldErrors = false,
  ...buttonProps
}: SubmitFooterProps): ReactNode {
  const needsConnection = !useIsOnline() && offlinePurpose !== null;
  const note = getNote(hasPendingUploads, hasFieldErrors);
  return (
    <>
      {needsConnection ? (
        <OfflineBanner message={`You're offline. Connect to ${offlinePurpose}.`} />
      ) : (
        <ErrorBanner message={action.errorText} />
      )}
      {note !== null && (
        <Text variant="captionStrong" color={hasPendingUploads ? 'textMuted' : 'danger'} isCentered aria-live="polite">
          {note}
        </Text>
      )}
      <Button
        {...buttonProps}
        isBusy={action.isRunning}
        isDisabled={needsConnection || hasPendingUploads}
        onPress={action.run}
      />
    </>
  );
}
