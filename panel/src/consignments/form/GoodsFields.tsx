import { ADR_CLASSES, PACKING_GROUPS } from '@arriero/core/consignment/goods';
import { LIMITS } from '@arriero/core/limits';
import { use } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../common/Button';
import { Notice } from '../../common/Notice';
import { Section } from '../../common/Page';
import { CollapsibleFields } from '../../forms/CollapsibleFields';
import { ConflictsContext } from '../../forms/conflicts';
import { FieldRow, SelectField, TextField } from '../../forms/fields';
import type { ConsignmentValues, GoodsLineValues } from './formSchema';
import { createGoodsLineValues } from './formValues';

const OPTIONAL_FIELDS = [
  'marks',
  'adrClass',
  'unNumber',
  'shippingName',
  'packingGroup',
  'tunnelCode',
] as const;

const toOptions = (values: readonly string[]) =>
  ['', ...values].map((value) => ({ value, label: value }));

interface LineProps {
  index: number;
  line: GoodsLineValues;
  onRemove: () => void;
}

function GoodsLineFields({ index, line, onRemove }: LineProps) {
  const { t } = useTranslation();
  const getFieldProps = (field: Exclude<keyof GoodsLineValues, 'id'>) => ({
    name: `goodsLines.${index}.${field}`,
    label: t(`fields.${field}`),
  });
  return (
    <div
      role="group"
      aria-label={t('consignments.goodsLine', { line: index + 1 })}
      className="space-y-3 border-b border-rule pb-4"
    >
      <div className="grid gap-4 md:grid-cols-[2fr_3fr]">
        <TextField {...getFieldProps('description')} />
        <FieldRow>
          <TextField {...getFieldProps('packages')} inputMode="numeric" />
          <TextField {...getFieldProps('packaging')} />
          <TextField {...getFieldProps('grossKg')} inputMode="decimal" />
        </FieldRow>
      </div>
      <div className="grid items-start gap-3 sm:grid-cols-[1fr_auto]">
        <CollapsibleFields
          title={t('consignments.marksAndAdr')}
          names={OPTIONAL_FIELDS.map((field) => getFieldProps(field).name)}
          defaultOpen={OPTIONAL_FIELDS.some((field) => line[field])}
        >
          <FieldRow>
            <TextField {...getFieldProps('marks')} />
            <SelectField {...getFieldProps('adrClass')} options={toOptions(ADR_CLASSES)} />
            <TextField
              {...getFieldProps('unNumber')}
              hint={t('fields.unNumberHint')}
              inputMode="numeric"
            />
          </FieldRow>
          <FieldRow>
            <TextField {...getFieldProps('shippingName')} />
            <SelectField {...getFieldProps('packingGroup')} options={toOptions(PACKING_GROUPS)} />
            <TextField {...getFieldProps('tunnelCode')} />
          </FieldRow>
        </CollapsibleFields>
        <div className="py-0.5 text-sm">
          <Button variant="link" onPress={onRemove}>
            {t('consignments.removeLine', { line: index + 1 })}
          </Button>
        </div>
      </div>
    </div>
  );
}

function GoodsConflictNotice() {
  const { t } = useTranslation();
  const remoteLines = use(ConflictsContext).get('goodsLines') as GoodsLineValues[] | undefined;
  if (!remoteLines) return null;
  const descriptions = remoteLines.map(({ id, ...fields }) =>
    Object.values(fields).filter(Boolean).join(' · '),
  );
  return (
    <Notice tone="warning">
      {t('common.conflict', { value: descriptions.join('; ') || '–' })}
    </Notice>
  );
}

export function GoodsFields() {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray<ConsignmentValues, 'goodsLines'>({
    name: 'goodsLines',
  });
  return (
    <Section title={t('consignments.goods')}>
      <GoodsConflictNotice />
      {fields.map((line, index) => (
        <GoodsLineFields key={line.id} index={index} line={line} onRemove={() => remove(index)} />
      ))}
      {fields.length < LIMITS.goodsLines && (
        <Button onPress={() => append(createGoodsLineValues())}>{t('consignments.addLine')}</Button>
      )}
    </Section>
  );
}
