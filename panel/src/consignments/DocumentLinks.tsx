import type { Consignment } from '@arriero/core/consignment/consignment';
import { hasEnded } from '@arriero/core/consignment/status';
import { useTranslation } from 'react-i18next';
import { FilePreview } from '../common/FilePreview';
import { getMissingDecaData } from '../compliance/missingDecaData';

export function DocumentLinks({ consignment }: { consignment: Consignment }) {
  const { t } = useTranslation();
  const { number, status, decaFileId, pdfFileId } = consignment;
  if (!decaFileId && !pdfFileId) return '–';
  const isDecaIncomplete = !hasEnded(status) && getMissingDecaData(consignment).length > 0;
  return (
    <>
      <div className="flex gap-3">
        {decaFileId && (
          <FilePreview fileId={decaFileId} title={`DeCA ${number}`}>
            DeCA
          </FilePreview>
        )}
        {pdfFileId && (
          <FilePreview fileId={pdfFileId} title={`e-CMR ${number}`}>
            e-CMR
          </FilePreview>
        )}
      </div>
      {isDecaIncomplete && <b className="text-sm text-stop">{t('compliance.deca.incomplete')}</b>}
    </>
  );
}
