import { evidenceRangeSchema, type EvidenceRange } from '@arriero/core/compliance/requests';
import { LIMITS } from '@arriero/core/limits';
import { toCalendarDate } from '@arriero/core/time';
import { startOfMonth } from 'date-fns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { downloadFile } from '../api/download';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { FieldRow, TextField } from '../forms/fields';
import { Form } from '../forms/Form';

function EvidenceDialog({ range, onClose }: { range: EvidenceRange; onClose: () => void }) {
  const { t } = useTranslation();
  const title = t('compliance.evidence.title');
  const downloadEvidence = (query: EvidenceRange) =>
    downloadFile({
      path: '/admin/evidence',
      query,
      fileName: `${title} ${query.from} ${query.to}.zip`,
    });
  return (
    <Dialog title={title} onClose={onClose}>
      <Form
        schema={evidenceRangeSchema}
        values={range}
        save={downloadEvidence}
        submitLabel={t('compliance.evidence.download')}
        errorMessages={{
          not_found: t('compliance.evidence.emptyRange'),
          limit_reached: t('compliance.evidence.rangeTooLarge', {
            limit: LIMITS.consignmentsPerEvidenceFile,
          }),
        }}
        onSaved={onClose}
        onCancel={onClose}
      >
        <p>
          {t('compliance.evidence.rangeHint')} {t('compliance.evidence.contents')}
        </p>
        <FieldRow>
          <TextField
            name="from"
            label={t('consignments.from')}
            type="date"
            errorMessage={t('problems.faults.not_a_date')}
          />
          <TextField
            name="to"
            label={t('consignments.to')}
            type="date"
            errorMessage={t('compliance.evidence.invalidEndDate')}
          />
        </FieldRow>
      </Form>
    </Dialog>
  );
}

/** Downloads the evidence of a date range: `from` and `to`, or else the current month so far. */
export function EvidenceExport({ from, to }: Partial<EvidenceRange>) {
  const { t } = useTranslation();
  const [range, setRange] = useState<EvidenceRange>();

  function openDialog() {
    const today = new Date();
    setRange({
      from: from ?? toCalendarDate(startOfMonth(today)),
      to: to ?? toCalendarDate(today),
    });
  }

  return (
    <>
      <Button onPress={openDialog}>{t('compliance.evidence.title')}</Button>
      {range && <EvidenceDialog range={range} onClose={() => setRange(undefined)} />}
    </>
  );
}
