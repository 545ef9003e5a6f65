import { PROBLEMS_NAMED, type ImportPreview } from '@arriero/core/imports/report';
import { MAX_COLUMNS } from '@arriero/core/imports/sheet';
import { LIMITS } from '@arriero/core/limits';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Label, ProgressBar } from 'react-aria-components';
import { useTranslation } from 'react-i18next';
import { invalidatePath } from '../api/queries';
import { Button, LinkButton } from '../common/Button';
import { ErrorNotice, Notice } from '../common/Notice';
import { getRejectedPreview, runImport, type ImportProgress } from './importApi';
import { PreviewTable, ProblemTable } from './tables';

const BYTES_PER_MEGABYTE = 1024 * 1024;

function IgnoredColumnsNotice({ titles }: { titles: string[] }) {
  const { t } = useTranslation();
  return titles.length > 0 && <Notice tone="warning">{t('imports.ignored', { titles })}</Notice>;
}

/** Why a file was rejected: its invalid rows, or an error about the whole file. */
export function ImportFailure({ error }: { error: unknown }) {
  const { t } = useTranslation();
  const preview = getRejectedPreview(error);
  if (!preview) {
    const limits = {
      rows: LIMITS.importRows,
      columns: MAX_COLUMNS,
      megabytes: LIMITS.importBytes / BYTES_PER_MEGABYTE,
    };
    const messages = {
      too_large: t('imports.refusals.too_large', limits),
      unsupported_type: t('imports.refusals.unsupported_type'),
    };
    return <ErrorNotice error={error} messages={messages} />;
  }
  const count = preview.problems.length;
  return (
    <>
      <Notice tone="error">
        {t(count < PROBLEMS_NAMED ? 'imports.problems' : 'imports.manyProblems', { count })}
      </Notice>
      <IgnoredColumnsNotice titles={preview.ignoredColumns} />
      <ProblemTable problems={preview.problems} />
    </>
  );
}

function ImportProgressBar({ done, total }: ImportProgress) {
  const { t } = useTranslation();
  return (
    <ProgressBar value={done} maxValue={total} className="rounded-xl bg-tile px-4 py-3">
      {({ percentage, valueText }) => (
        <>
          <div className="mb-1.5 flex justify-between">
            <Label>{t('imports.importing')}</Label>
            <span className="tabular-nums">{valueText}</span>
          </div>
          <div className="h-2 overflow-hidden rounded-full bg-rule">
            <div className="h-full bg-ink" style={{ width: `${percentage}%` }} />
          </div>
        </>
      )}
    </ProgressBar>
  );
}

/** Shows the preview of a valid file, and imports the file once confirmed. */
export function ImportConfirmation({ file, preview }: { file: File; preview: ImportPreview }) {
  const { t } = useTranslation();
  const newCount = preview.rows.filter((row) => !row.alreadyImported).length;
  const existingCount = preview.rows.length - newCount;
  const [progress, setProgress] = useState<ImportProgress>({ done: 0, total: newCount });
  const {
    mutate,
    isPending,
    error,
    data: result,
  } = useMutation({
    mutationFn: () => runImport(file, setProgress),
    onSuccess: () => invalidatePath(),
  });

  if (result) {
    const listLink = (
      <LinkButton to="/consignments" variant="primary">
        {t('consignments.showList')}
      </LinkButton>
    );
    return (
      <Notice tone="success" action={listLink}>
        {t('imports.created', { count: result.created })}{' '}
        {result.alreadyImported > 0 && t('imports.known', { count: result.alreadyImported })}
      </Notice>
    );
  }
  // A client, driver or vehicle may have been deactivated since the preview.
  if (getRejectedPreview(error)) return <ImportFailure error={error} />;

  const confirmButton = newCount > 0 && (
    <Button variant="primary" onPress={() => mutate()}>
      {t('imports.confirm', { count: newCount })}
    </Button>
  );
  return (
    <>
      <ErrorNotice error={error} />
      {isPending ? (
        <ImportProgressBar {...progress} />
      ) : (
        <Notice action={confirmButton}>
          {t(newCount > 0 ? 'imports.ready' : 'imports.nothingNew')}{' '}
          {existingCount > 0 && t('imports.known', { count: existingCount })}
        </Notice>
      )}
      <IgnoredColumnsNotice titles={preview.ignoredColumns} />
      <PreviewTable rows={preview.rows} />
    </>
  );
}
