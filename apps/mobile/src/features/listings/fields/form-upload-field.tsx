import type { UploadPurpose } from '@halal/contracts/uploads';
import { createContext, use, useEffect, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { useController } from 'react-hook-form';
import type { FieldProps } from '../../../ui/field.tsx';
import { UploadField } from '../../uploads/upload-field.tsx';
import { useUploads } from '../../uploads/use-uploads.ts';

/** Counts the fields of a `FormBody` that have an unfinished upload. */
export const PendingUploadCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

interface PathsFieldProps extends FieldProps {
  purpose: UploadPurpose;
  maxCount: number;
  paths: string[];
  onChange: (paths: string[]) => void;
}

/** An `UploadField` that holds back the surrounding `FormBody` while an upload is unfinished. */
export function PathsField({ purpose, maxCount, paths, onChange, ...fieldProps }: PathsFieldProps): ReactNode {
  const uploads = useUploads({ purpose, maxCount, paths, onChange });
  const setPendingUploadCount = use(PendingUploadCountContext);

  useEffect(() => {
    if (!uploads.hasPendingUploads) return undefined;
    setPendingUploadCount?.((count) => count + 1);
    return () => setPendingUploadCount?.((count) => count - 1);
  }, [uploads.hasPendingUploads, setPendingUploadCount]);

  return <UploadField uploads={uploads} {...fieldProps} />;
}

/** A `PathsField` bound to the list of paths that the surrounding form holds under `name`. */
export function FormUploadField({
  name,
  ...props
}: { name: string } & Omit<PathsFieldProps, 'paths' | 'onChange'>): ReactNode {
  const { field, fieldState } = useController({ name });
  return <PathsField paths={field.value} onChange={field.onChange} error={fieldState.error?.message} {...props} />;
}
