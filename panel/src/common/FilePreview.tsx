import { useQuery } from '@tanstack/react-query';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sendRequest } from '../api/session';
import { Button } from './Button';
import { Dialog, Footer } from './Dialog';
import { DownloadButton } from './DownloadButton';
import { QueryResult } from './QueryResult';

interface FileProps {
  fileId: string;
  title: string;
}

function BlobView({ blob, title, className }: { blob: Blob; title: string; className: string }) {
  const attachBlob = useCallback(
    (element: HTMLImageElement | HTMLIFrameElement | null) => {
      if (!element) return;
      const url = URL.createObjectURL(blob);
      element.src = url;
      return () => URL.revokeObjectURL(url);
    },
    [blob],
  );
  return blob.type === 'application/pdf' ? (
    <iframe ref={attachBlob} title={title} className={className} />
  ) : (
    <img ref={attachBlob} alt={title} className={`object-contain ${className}`} />
  );
}

const useFile = (fileId: string) =>
  useQuery({
    queryKey: ['file', fileId],
    queryFn: async () => (await sendRequest(`/files/${fileId}`)).blob(),
    // A file's id is the hash of its bytes.
    staleTime: Infinity,
  });

function Thumbnail({ fileId, title }: FileProps) {
  const { data: blob } = useFile(fileId);
  return blob ? <BlobView blob={blob} title={title} className="size-full" /> : title;
}

function FileDialog({ fileId, title, onClose }: FileProps & { onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Dialog title={title} width="wide" onClose={onClose}>
      <QueryResult query={useFile(fileId)}>
        {(blob) => (
          <BlobView blob={blob} title={title} className="h-[70vh] w-full rounded-xl bg-tile" />
        )}
      </QueryResult>
      <Footer>
        <DownloadButton path={`/files/${fileId}`} fileName={title.replaceAll('.', '')}>
          {t('common.download')}
        </DownloadButton>
        <Button variant="primary" onPress={onClose}>
          {t('common.close')}
        </Button>
      </Footer>
    </Dialog>
  );
}

interface FilePreviewProps extends FileProps {
  variant?: 'link' | 'primary';
  children?: ReactNode;
}

/** Opens an image or a PDF in a dialog, from a button labelled `children` or else from a thumbnail. */
export function FilePreview({ variant = 'link', children, ...file }: FilePreviewProps) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        variant={children ? variant : 'thumbnail'}
        aria-label={variant === 'primary' ? undefined : file.title}
        onPress={() => setOpen(true)}
      >
        {children ?? <Thumbnail {...file} />}
      </Button>
      {isOpen && <FileDialog {...file} onClose={() => setOpen(false)} />}
    </>
  );
}
