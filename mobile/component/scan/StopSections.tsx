import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  formatAddress,
  getDefaultStopCountry,
  PARTY_BY_STOP,
  type Address,
  type Stop,
} from '@arriero/core/consignment/places';
import type { Client } from '@arriero/core/directory/records';
import { addressValues, partyValues } from '@arriero/core/scan/draft/form';
import { mayBeAt, suggestClients } from '@arriero/core/scan/draft/suggestions';
import { Button } from '@/component/common/Button';
import { Section } from '@/component/common/Section';
import { AddressFields } from './AddressFields';
import { useDraftContext } from './DraftContext';
import { DraftField } from './DraftField';
import { Suggestions } from './Suggestions';

/** The party at one end of the trip, and the place where the truck stops there. */
export function StopSections({ stop }: { stop: Stop }) {
  const { t } = useTranslation();
  const { form, directory } = useDraftContext();
  const role = PARTY_BY_STOP[stop];
  const [party, place] = useWatch({ control: form.control, name: [role, stop] });
  const { clientId, name, taxId } = party;

  const clients = useMemo(
    () => suggestClients(directory.clients, { name, taxId }),
    [directory.clients, name, taxId],
  );
  const isLinked = clients.some((client) => client.id === clientId && client.name === name);
  const canCopyAddress = Boolean(party.address) && !place.address;

  function setPlace(address: Partial<Address>) {
    form.setValue(stop, addressValues(address), { shouldDirty: true });
  }

  function selectClient(client: Client) {
    const previousClient = directory.clients.find(({ id }) => id === clientId);
    const isPreviousAddress =
      previousClient && formatAddress(previousClient) === formatAddress(addressValues(place));
    if (isPreviousAddress || mayBeAt(place, client)) setPlace(client);
    form.setValue(role, partyValues(client, client.id), { shouldDirty: true });
  }

  return (
    <>
      <Section title={t(`common.signer.${role}`)}>
        <DraftField
          name={`${role}.name`}
          label={t(`scan.name.${role}`)}
          isRequired
          autoCapitalize="words"
        />
        {!isLinked && (
          <Suggestions
            title={t('scan.knownClients')}
            suggestions={clients.map((client) => ({
              id: client.id,
              title: client.name,
              subtitle: formatAddress(client),
              onPress: () => selectClient(client),
            }))}
          />
        )}
        <DraftField name={`${role}.taxId`} label={t('scan.taxId')} autoCapitalize="characters" />
        <AddressFields name={role} />
      </Section>
      <Section title={t(`scan.place.${stop}`)}>
        {canCopyAddress && (
          <Button
            icon="copy"
            label={t(`scan.copyAddress.${role}`)}
            onPress={() => setPlace(party)}
          />
        )}
        <AddressFields name={stop} isRequired defaultCountry={getDefaultStopCountry(party)} />
      </Section>
    </>
  );
}
