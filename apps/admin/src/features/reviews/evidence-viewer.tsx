import { Box, Button, Group, Image, Skeleton, Tabs, Text } from '@mantine/core';
import { modals } from '@mantine/modals';
import { Download, FileText, ImageIcon, Maximize2 } from 'lucide-react';
import { useCallback, type ReactNode } from 'react';
import { saveFile } from '../../api/download.ts';
import { useQuery } from '../../api/use-query.ts';
import { Card } from '../../ui/page.tsx';
import { EmptyState, QueryView } from '../../ui/states.tsx';

const VIEWER_HEIGHT = 520;
const ENLARGED_WIDTH = 1100;
const DOWNLOAD_TIMEOUT_MS = 120_000;

export interface EvidenceDocument {
  path: string;
  label: string;
}

export function labelDocuments(paths: string[], label: string): EvidenceDocument[] {
  return paths.map((path, index) => ({ path, label: paths.length > 1 ? `${label} ${index + 1}` : label }));
}

function isPdf(path: string): boolean {
  return path.endsWith('.pdf');
}

interface DocumentContentProps extends EvidenceDocument {
  content: Blob;
  isEnlarged?: boolean;
}

function DocumentContent({ path, label, content, isEnlarged }: DocumentContentProps): ReactNode {
  const attachContent = useCallback(
    (element: HTMLImageElement | HTMLIFrameElement | null) => {
      if (!element) return undefined;
      const url = URL.createObjectURL(content);
      // The fragment makes the browser's PDF viewer fit the page to its width, without the thumbnail pane.
      element.src = isPdf(path) ? `${url}#navpanes=0&view=FitH` : url;
      return () => URL.revokeObjectURL(url);
    },
    [content, path],
  );
  if (!isPdf(path)) {
    return (
      <Image
        ref={attachContent}
        alt={label}
        fit="contain"
        mah={isEnlarged ? undefined : VIEWER_HEIGHT}
        radius="md"
        bg="var(--color-neutral-soft)"
      />
    );
  }
  if (!navigator.pdfViewerEnabled) {
    return (
      <EmptyState
        icon={FileText}
        title="This browser can't show PDFs"
        description="Download the document to read it."
      />
    );
  }
  return (
    <Box
      component="iframe"
      ref={attachContent}
      title={label}
      w="100%"
      h={isEnlarged ? '75dvh' : VIEWER_HEIGHT}
      bd={0}
      bdrs="md"
      display="block"
    />
  );
}

function DocumentView(document: EvidenceDocument): ReactNode {
  const { path, label } = document;
  const query = useQuery(
    ['evidence', path],
    (client) => client.requestBlob({ method: 'GET', path, timeoutMs: DOWNLOAD_TIMEOUT_MS }),
    {
      // A stored file never changes, and a new Blob would reset the reader's position in it.
      compare: (first, second) => first?.size === second?.size,
      revalidateOnFocus: false,
    },
  );
  return (
    <QueryView query={query} skeleton={<Skeleton h={VIEWER_HEIGHT} />}>
      {(content) => (
        <>
          <DocumentContent {...document} content={content} />
          <Group gap={0} mt="xs">
            <Button
              variant="subtle"
              size="xs"
              leftSection={<Maximize2 size={14} />}
              onClick={() =>
                modals.open({
                  title: label,
                  size: ENLARGED_WIDTH,
                  children: <DocumentContent {...document} content={content} isEnlarged />,
                })
              }
            >
              Enlarge
            </Button>
            <Button
              variant="subtle"
              size="xs"
              leftSection={<Download size={14} />}
              onClick={() => saveFile(content, `${label}.${isPdf(path) ? 'pdf' : 'jpg'}`)}
            >
              Download
            </Button>
          </Group>
        </>
      )}
    </QueryView>
  );
}

export function EvidenceViewer({ documents }: { documents: EvidenceDocument[] }): ReactNode {
  return (
    <Card title="Evidence">
      {documents.length === 0 ? (
        <Text c="dimmed">No documents are on file.</Text>
      ) : (
        <Tabs defaultValue="0" keepMounted={false}>
          <Tabs.List mb="sm" aria-label="Documents">
            {documents.map(({ path, label }, index) => (
              <Tabs.Tab
                key={label}
                value={String(index)}
                fw={600}
                leftSection={isPdf(path) ? <FileText size={16} /> : <ImageIcon size={16} />}
              >
                {label}
              </Tabs.Tab>
            ))}
          </Tabs.List>
          {documents.map((document, index) => (
            <Tabs.Panel key={document.label} value={String(index)}>
              <DocumentView {...document} />
            </Tabs.Panel>
          ))}
        </Tabs>
      )}
    </Card>
  );
}
