import { get } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Consignment } from '@arriero/core/consignment/consignment';
import { draftFormSchema, formOfNote, formOfTerms } from '@arriero/core/scan/draft/form';
import { doubtfulFields, type ScannedNote } from '@arriero/core/scan/recognition';
import { useLanguage } from '@/i18n/i18n';
import { loadDirectory, loadDoubtfulValues, type DoubtfulValues } from '@/store/scanThunks';
import { useLoaded } from '@/store/useLoaded';
import { useToday } from '@/utils/useNow';
import { useSchemaForm } from '@/utils/useSchemaForm';

const EMPTY_DIRECTORY = { clients: [], vehicles: [] };

/** A goods line's index changes when an earlier line is removed. */
const removeIndex = (path: string) => path.replace(/\.\d+\./, '.');

export function useDraftForm(source: Consignment | ScannedNote) {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const { value: directory = EMPTY_DIRECTORY } = useLoaded(loadDirectory, undefined);

  const isScan = 'recognition' in source;
  const initialValues = isScan
    ? formOfNote(source.recognition.fields, today, language)
    : formOfTerms(source, language);
  const { value: savedDoubtfulValues } = useLoaded(loadDoubtfulValues, isScan ? null : source.id);
  const doubtfulValues: DoubtfulValues = isScan
    ? Object.fromEntries(
        doubtfulFields(source.recognition).map((path) => [path, get(initialValues, path)]),
      )
    : (savedDoubtfulValues ?? {});
  const schema = draftFormSchema({
    packages: () => t('scan.goods.packagesError'),
    grossKg: (problem) => t(`scan.goods.weightErrors.${problem}`),
  });
  const form = useSchemaForm(schema, initialValues);

  function getWarning(path: string, value: string) {
    const isLowConfidence = Object.entries(doubtfulValues).some(
      ([readPath, readValue]) => removeIndex(readPath) === removeIndex(path) && readValue === value,
    );
    return isLowConfidence ? t('scan.checkField') : undefined;
  }

  return { form, directory, doubtfulValues, getWarning };
}
