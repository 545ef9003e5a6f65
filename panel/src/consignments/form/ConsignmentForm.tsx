import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { Section } from '../../common/Page';
import { useGoBack } from '../../common/useGoBack';
import { CollapsibleFields } from '../../forms/CollapsibleFields';
import { FieldGroup, FieldRow, TextAreaField, TextField } from '../../forms/fields';
import { Form } from '../../forms/Form';
import { DriverField, VehicleFields } from '../transportFields';
import type { Directory } from '../useDirectory';
import { consignmentFormSchema, type ConsignmentValues } from './formSchema';
import { GoodsFields } from './GoodsFields';
import { PartyFields } from './PartyFields';
import { StopFields } from './StopFields';
import { useSaveConsignment } from './useSaveConsignment';

function ConditionFields({ values }: { values: ConsignmentValues }) {
  const { t } = useTranslation();
  return (
    <Section title={t('consignments.conditions')}>
      <FieldRow>
        <TextField
          name="reference"
          label={t('fields.reference')}
          hint={t('fields.referenceHint')}
        />
        <TextField
          name="price"
          label={`${t('fields.price')} (€)`}
          hint={t('fields.priceHint')}
          inputMode="decimal"
        />
        <TextField
          name="contractReference"
          label={t('fields.contractReference')}
          hint={t('fields.contractReferenceHint')}
        />
      </FieldRow>
      <TextAreaField name="instructions" label={t('fields.instructions')} />
      <CollapsibleFields
        title={t('consignments.moreConditions')}
        names={['contractingShipper', 'specialPermit']}
        defaultOpen={Boolean(values.contractingShipper.name || values.specialPermit)}
      >
        <FieldGroup title={t('fields.contractingShipper')}>
          <p className="text-sm text-soft">{t('fields.contractingShipperHint')}</p>
          <PartyFields prefix="contractingShipper." />
        </FieldGroup>
        <TextField name="specialPermit" label={t('fields.specialPermit')} />
      </CollapsibleFields>
    </Section>
  );
}

interface Props {
  values: ConsignmentValues;
  directory: Directory;
}

export function ConsignmentForm({ values, directory }: Props) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const saveConsignment = useSaveConsignment();
  const isNew = values.version === undefined;
  const detailPath = `/consignments/${values.id}`;
  const goBack = useGoBack(isNew ? '/consignments' : detailPath);
  const openDetail = () => void navigate(detailPath, { replace: true });

  return (
    <Form
      schema={consignmentFormSchema}
      values={values}
      save={saveConsignment}
      submitLabel={t(isNew ? 'consignments.create' : 'common.save')}
      errorMessages={{ not_found: t('consignments.driverUnavailable') }}
      onSaved={isNew ? openDetail : goBack}
      onCancel={goBack}
    >
      <div className="grid gap-4 xl:grid-cols-2">
        <StopFields stop="load" clients={directory.clients} />
        <StopFields stop="unload" clients={directory.clients} />
      </div>
      <GoodsFields />
      <Section title={t('consignments.transport')}>
        <FieldRow>
          <TextField name="plannedDate" label={t('fields.plannedDate')} type="date" />
          <TextField
            name="plannedDeliveryDate"
            label={t('fields.plannedDeliveryDate')}
            type="date"
          />
          {isNew && <DriverField users={directory.users} hint={t('consignments.noDriverHint')} />}
          <VehicleFields vehicles={directory.vehicles} />
        </FieldRow>
      </Section>
      <ConditionFields values={values} />
      {!isNew && (
        <TextField
          name="reason"
          label={t('consignments.editReason')}
          hint={t('consignments.reasonOnDeca')}
        />
      )}
    </Form>
  );
}
