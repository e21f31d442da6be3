import { getThumbnailPath, uploadFile } from '@halal/contracts/uploads';
import { ActionIcon, Badge, Box, Button, FileButton, Group, Image, Stack, Text } from '@mantine/core';
import { ImagePlus, Star, X } from 'lucide-react';
import { useRef, type ReactNode } from 'react';
import { useAction } from '../../api/use-action.ts';
import { ErrorAlert } from '../states.tsx';
import { blockSubmitDuring } from './submit-button.tsx';

interface PhotosFieldProps {
  paths: string[];
  maxCount: number;
  onChange: (paths: string[]) => void;
}

/** Uploads each chosen photo at once. The first path is the cover. */
export function PhotosField({ paths, maxCount, onChange }: PhotosFieldProps): ReactNode {
  const runner = useAction('inline');
  const resetInputRef = useRef<() => void>(null);

  async function uploadPhotos(files: File[]): Promise<void> {
    await blockSubmitDuring(() =>
      runner.run(async (client) => {
        let nextPaths = paths;
        for (const file of files.slice(0, maxCount - paths.length)) {
          nextPaths = [...nextPaths, (await uploadFile(client, file, 'photo')).path];
          onChange(nextPaths);
        }
      }),
    );
    // Lets the same file be chosen again after a failure.
    resetInputRef.current?.();
  }

  return (
    <Stack gap="sm">
      {paths.length > 0 && (
        <Box display="grid" style={{ gridTemplateColumns: 'repeat(auto-fill, minmax(112px, 1fr))', gap: 8 }}>
          {paths.map((path, index) => {
            const otherPaths = paths.filter((other) => other !== path);
            const buttonProps = { variant: 'default', size: 26, disabled: runner.isRunning };
            return (
              <Box key={path} pos="relative">
                <Image src={getThumbnailPath(path)} alt={`Photo ${index + 1}`} h={96} radius="md" />
                <Group pos="absolute" top={4} right={4} gap={4}>
                  {index > 0 && (
                    <ActionIcon
                      {...buttonProps}
                      aria-label={`Make photo ${index + 1} the cover`}
                      onClick={() => onChange([path, ...otherPaths])}
                    >
                      <Star size={14} />
                    </ActionIcon>
                  )}
                  <ActionIcon
                    {...buttonProps}
                    aria-label={`Remove photo ${index + 1}`}
                    onClick={() => onChange(otherPaths)}
                  >
                    <X size={14} />
                  </ActionIcon>
                </Group>
                {index === 0 && maxCount > 1 && (
                  <Badge pos="absolute" bottom={4} left={4}>
                    Cover
                  </Badge>
                )}
              </Box>
            );
          })}
        </Box>
      )}
      {paths.length < maxCount && (
        <Group gap="sm">
          <FileButton
            multiple
            accept="image/jpeg,image/png,image/webp"
            resetRef={resetInputRef}
            onChange={uploadPhotos}
          >
            {(buttonProps) => (
              <Button
                {...buttonProps}
                variant="default"
                leftSection={<ImagePlus size={16} />}
                loading={runner.isRunning}
              >
                Add photo
              </Button>
            )}
          </FileButton>
          <Text size="xs" c="dimmed">
            JPEG, PNG or WebP, up to 10 MB{maxCount > 1 && `. At most ${maxCount} photos.`}
          </Text>
        </Group>
      )}
      {runner.errorMessage && <ErrorAlert>{runner.errorMessage}</ErrorAlert>}
    </Stack>
  );
}
