import { ApiError, parseApiError } from '@halal/contracts/client';
import { uploadSchema, type UploadPurpose } from '@halal/contracts/uploads';
import { useEffect, useRef, useState } from 'react';
import { getErrorText, type ErrorTexts } from '../../data/error-text.ts';
import { useUserScope, type UserScope } from '../../data/scope.ts';
import type { FileSource, LocalFile } from '../../device/services.ts';
import { showToast } from '../../ui/toast.tsx';

const UPLOAD_ERROR_TEXTS: ErrorTexts = {
  network_error: "The upload didn't finish. Check your connection.",
  file_too_large: 'That file is over 10 MB. Choose a smaller one.',
  image_too_large: 'That picture is over 50 megapixels. Choose a smaller one.',
  unsupported_file: "That file isn't a picture or PDF that we can read.",
  storage_unavailable: "We can't store files right now. Try again in a moment.",
};

/** A file that is being uploaded, or whose upload failed. */
export interface PendingUpload {
  id: string;
  file: LocalFile;
  progress: number;
  errorText: string | null;
}

export interface Uploads {
  purpose: UploadPurpose;
  maxCount: number;
  /** The server paths of the finished uploads, in order. */
  paths: string[];
  pendingUploads: PendingUpload[];
  /** While true, the form must not be submitted: a file would be left out. */
  hasPendingUploads: boolean;
  canAddFile: boolean;
  addFile: (source: FileSource) => Promise<void>;
  retryUpload: (upload: PendingUpload) => Promise<void>;
  cancelUpload: (upload: PendingUpload) => void;
  setPaths: (paths: string[]) => void;
}

interface UploadsOptions {
  purpose: UploadPurpose;
  maxCount: number;
  paths: string[];
  onChange: (paths: string[]) => void;
}

async function sendFile(
  scope: UserScope,
  file: LocalFile,
  purpose: UploadPurpose,
  onProgress: (fraction: number) => void,
): Promise<string> {
  const request = { url: scope.client.resolveUrl('/uploads'), token: scope.token ?? '', file, purpose, onProgress };
  const { status, body } = await scope.services.files.uploadFile(request).catch((error: unknown) => {
    throw new ApiError(0, 'network_error', 'POST /uploads got no response', { cause: error });
  });
  if (status >= 400) throw parseApiError(status, JSON.parse(body));
  return uploadSchema.parse(JSON.parse(body)).path;
}

/** Uploads each file as soon as it is picked. The form owns `paths`; pass the result to `UploadField`. */
export function useUploads(options: UploadsOptions): Uploads {
  const scope = useUserScope();
  const { dialogs, files, links, createUuid } = scope.services;
  const [pendingUploads, setPendingUploads] = useState<PendingUpload[]>([]);
  const cancelledIdsRef = useRef(new Set<string>());
  // An upload outlives the render that started it, and must append to the paths of the latest one.
  const optionsRef = useRef(options);
  useEffect(() => {
    optionsRef.current = options;
  });

  function updateUpload(id: string, changes: Partial<PendingUpload>): void {
    setPendingUploads((uploads) => uploads.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)));
  }

  function removeUpload(id: string): void {
    setPendingUploads((uploads) => uploads.filter((upload) => upload.id !== id));
  }

  async function runUpload({ id, file }: PendingUpload): Promise<void> {
    updateUpload(id, { progress: 0, errorText: null });
    try {
      const path = await sendFile(scope, file, options.purpose, (progress) => updateUpload(id, { progress }));
      if (cancelledIdsRef.current.has(id)) return;
      optionsRef.current = { ...optionsRef.current, paths: [...optionsRef.current.paths, path] };
      optionsRef.current.onChange(optionsRef.current.paths);
      removeUpload(id);
    } catch (error) {
      updateUpload(id, { errorText: getErrorText(error, UPLOAD_ERROR_TEXTS) });
    }
  }

  async function offerSettings(): Promise<void> {
    const message = 'Allow the camera in Settings to take a photo, or choose one from your library instead.';
    if (await dialogs.confirm({ title: 'The camera is off', message, confirmLabel: 'Open Settings' }))
      await links.openSettings();
  }

  async function addFile(source: FileSource): Promise<void> {
    const result = await files
      .pickFile(source)
      .catch(() => showToast(scope.services, "That file couldn't be opened. Try another."));
    if (result?.status === 'permissionDenied') await offerSettings();
    if (result?.status !== 'picked') return;

    const upload = { id: createUuid(), file: result.file, progress: 0, errorText: null };
    setPendingUploads((uploads) => [...uploads, upload]);
    await runUpload(upload);
  }

  return {
    purpose: options.purpose,
    maxCount: options.maxCount,
    paths: options.paths,
    pendingUploads,
    hasPendingUploads: pendingUploads.length > 0,
    canAddFile: options.paths.length + pendingUploads.length < options.maxCount,
    addFile,
    retryUpload: runUpload,
    cancelUpload({ id }) {
      cancelledIdsRef.current.add(id);
      removeUpload(id);
    },
    setPaths: options.onChange,
  };
}
