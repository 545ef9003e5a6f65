import { formatAddress, PARTY_BY_STOP, type Stop } from '@arriero/core/consignment/places';
import type { Party } from '@arriero/core/consignment/terms';
import type { Client } from '@arriero/core/directory/records';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Section } from '../../common/Page';
import { PlaceFields } from '../../forms/addressFields';
import { CollapsibleFields } from '../../forms/CollapsibleFields';
import { ComboBoxField } from '../../forms/ComboBoxField';
import { FieldGroup } from '../../forms/fields';
import { toPlaceValues } from '../../forms/placeValues';
import { toPartyValues } from './formValues';
import { PartyFields } from './PartyFields';

/** The party and the place of one stop. Selecting a client fills in both. */
export function StopFields({ stop, clients }: { stop: Stop; clients: Client[] }) {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const { isSubmitted } = useFormState();
  const role = PARTY_BY_STOP[stop];
  const clientId: string | null = useWatch({ name: `${role}Id` });
  const party: Party = useWatch({ name: role });
  const options = clients
    .filter(({ id, archived }) => !archived || id === clientId)
    .sort((left, right) => Number(right.kind === role) - Number(left.kind === role))
    .map((client) => ({ value: client.id, label: client.name, detail: formatAddress(client) }));

  function fillFromClient(id: string) {
    const client = clients.find((candidate) => candidate.id === id);
    const setOptions = { shouldDirty: true, shouldValidate: isSubmitted };
    setValue(role, toPartyValues(client), setOptions);
    setValue(stop, toPlaceValues(client), setOptions);
  }

  return (
    <Section title={t(`consignments.stops.${stop}`)}>
      <ComboBoxField
        name={`${role}Id`}
        label={t(`fields.${role}`)}
        options={options}
        onEdit={fillFromClient}
      />
      <CollapsibleFields
        title={t(`consignments.byHand.${role}`)}
        names={[role]}
        defaultOpen={!clientId && party.name !== ''}
      >
        <PartyFields prefix={`${role}.`} />
      </CollapsibleFields>
      <FieldGroup title={t(`consignments.places.${stop}`)}>
        <PlaceFields key={clientId} prefix={`${stop}.`} />
      </FieldGroup>
    </Section>
  );
}
