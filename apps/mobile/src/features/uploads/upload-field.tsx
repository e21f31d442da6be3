import { getThumbnailPath } from '@halal/contracts/uploads';
import { Image, type ImageSource } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUserScope } from '../../data/scope.ts';
import { ActionTile, ActionTileRow } from '../../ui/action-tile.tsx';
import { IconButton, TextButton } from '../../ui/button.tsx';
import { RowGroup } from '../../ui/card.tsx';
import { Field, type FieldProps } from '../../ui/field.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ProgressBar } from '../../ui/progress-bar.tsx';
import { Text } from '../../ui/text.tsx';
import { useColors } from '../../ui/theme.ts';
import { PhotoGrid } from './photo-grid.tsx';
import type { PendingUpload, Uploads } from './use-uploads.ts';

/** A null `source` shows a document icon. */
function FilePreview({ source }: { source: ImageSource | null }): ReactNode {
  return (
    <View style={[styles.preview, { backgroundColor: useColors().brandSoft }]}>
      {source ? (
        <Image source={source} cachePolicy="memory" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon source={FileText} color="brand" />
      )}
    </View>
  );
}

function UploadedRow({ uploads, path, index }: { uploads: Uploads; path: string; index: number }): ReactNode {
  const { client, token } = useUserScope();
  const isPdf = path.endsWith('.pdf');
  const name = `${isPdf ? 'Document' : 'Photo'} ${index + 1}`;
  const headers = uploads.purpose === 'evidence' ? { authorization: `Bearer ${token}` } : undefined;
  const otherPaths = uploads.paths.filter((otherPath) => otherPath !== path);
  return (
    <Row gap={12} style={styles.row}>
      <FilePreview source={isPdf ? null : { uri: client.resolveUrl(getThumbnailPath(path)), headers }} />
      <Column isFlexible>
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="caption" color="textMuted">
          Uploaded
        </Text>
      </Column>
      <IconButton
        icon={X}
        variant="plain"
        color="textMuted"
        accessibilityLabel={`Remove ${name}`}
        onPress={() => uploads.setPaths(otherPaths)}
      />
    </Row>
  );
}

function PendingRow({ uploads, upload }: { uploads: Uploads; upload: PendingUpload }): ReactNode {
  const { file, progress, errorText } = upload;
  return (
    <Row gap={12} style={styles.row}>
      <FilePreview source={file.mimeType === 'image/jpeg' ? { uri: file.uri } : null} />
      <Column gap={8} isFlexible>
        <Text variant="caption" color={errorText ? 'danger' : 'textMuted'} aria-live="polite">
          {errorText ?? 'Uploading…'}
        </Text>
        {errorText ? (
          <TextButton label="Retry" accessibilityLabel="Retry upload" onPress={() => uploads.retryUpload(upload)} />
        ) : (
          <ProgressBar fraction={progress} accessibilityLabel="Upload progress" />
        )}
      </Column>
      <IconButton
        icon={X}
        variant="plain"
        color="textMuted"
        accessibilityLabel="Cancel upload"
        onPress={() => uploads.cancelUpload(upload)}
      />
    </Row>
  );
}

/** Shows the files of `useUploads`, and the ways to add one. Evidence may also be a PDF. */
export function UploadField({ uploads, ...fieldProps }: FieldProps & { uploads: Uploads }): ReactNode {
  const isGallery = uploads.purpose === 'photo' && uploads.maxCount > 1;
  const rowPaths = isGallery ? [] : uploads.paths;
  return (
    <Field {...fieldProps}>
      {(rowPaths.length > 0 || uploads.hasPendingUploads) && (
        <RowGroup>
          {rowPaths.map((path, index) => (
            <UploadedRow key={path} uploads={uploads} path={path} index={index} />
          ))}
          {uploads.pendingUploads.map((upload) => (
            <PendingRow key={upload.id} uploads={uploads} upload={upload} />
          ))}
        </RowGroup>
      )}
      {uploads.canAddFile && (
        <ActionTileRow>
          <ActionTile label="Take photo" icon={Camera} onPress={() => uploads.addFile('camera')} />
          <ActionTile label="Choose photo" icon={Images} onPress={() => uploads.addFile('library')} />
          {uploads.purpose === 'evidence' && (
            <ActionTile label="Choose PDF" icon={FileText} onPress={() => uploads.addFile('document')} />
          )}
        </ActionTileRow>
      )}
      {isGallery && uploads.paths.length > 0 && <PhotoGrid paths={uploads.paths} onChange={uploads.setPaths} />}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 12, marginEnd: -12 },
  preview: {
    width: 52,
    height: 52,
    borderRadius: 10,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
