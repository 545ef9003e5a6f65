import type { Consignment } from '@arriero/core/consignment/consignment';
import { toCalendarDate } from '@arriero/core/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../common/Page';
import { QueryResult } from '../../common/QueryResult';
import { useLanguage } from '../../i18n/format';
import { useRouteConsignment } from '../ConsignmentRoute';
import { useDirectory, type Directory } from '../useDirectory';
import { ConsignmentForm } from './ConsignmentForm';
import { createBlankValues, toDuplicateValues, toEditValues } from './formValues';

function CreateForm({ directory, source }: { directory: Directory; source?: Consignment }) {
  const language = useLanguage();
  // Computed once, so that a retried save sends the same generated id.
  const [values] = useState(() => {
    const today = toCalendarDate(new Date());
    return source
      ? toDuplicateValues(source, directory, today, language)
      : createBlankValues(today, language);
  });
  return <ConsignmentForm values={values} directory={directory} />;
}

export function NewConsignmentPage() {
  const { t } = useTranslation();
  return (
    <Page title={t('consignments.new')}>
      <QueryResult query={useDirectory()}>
        {(directory) => <CreateForm directory={directory} />}
      </QueryResult>
    </Page>
  );
}

export function DuplicateConsignmentPage() {
  const { t } = useTranslation();
  const source = useRouteConsignment();
  return (
    <Page title={t('consignments.copyOf', { number: source.number })}>
      <QueryResult query={useDirectory()}>
        {(directory) => <CreateForm directory={directory} source={source} />}
      </QueryResult>
    </Page>
  );
}

export function EditConsignmentPage() {
  const { t } = useTranslation();
  const consignment = useRouteConsignment();
  const values = toEditValues(consignment, useLanguage());
  return (
    <Page title={t('consignments.editOf', { number: consignment.number })}>
      <QueryResult query={useDirectory()}>
        {(directory) => <ConsignmentForm values={values} directory={directory} />}
      </QueryResult>
    </Page>
  );
}
