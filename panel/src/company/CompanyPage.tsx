import { companyEditSchema } from '@arriero/core/accounts/administration';
import { useTranslation } from 'react-i18next';
import { useLocation } from 'react-router';
import { useCompany } from '../api/records';
import { sendRequest } from '../api/session';
import { Notice } from '../common/Notice';
import { Page } from '../common/Page';
import { QueryResult } from '../common/QueryResult';
import { useGoBack } from '../common/useGoBack';
import { AddressFields } from '../forms/addressFields';
import { FieldRow, SelectField, TextField } from '../forms/fields';
import { Form } from '../forms/Form';
import { TaxIdField } from '../forms/identifierFields';

/** `current` may be an alias that the browser does not list. */
const getTimeZoneOptions = (current: string) =>
  [...new Set([...Intl.supportedValuesOf('timeZone'), current])].map((value) => ({
    value,
    label: value.replaceAll('_', ' '),
  }));

export function CompanyPage() {
  const { t } = useTranslation();
  const goBack = useGoBack('/consignments');
  const isOnboarding = Boolean(useLocation().state?.isOnboarding);
  return (
    <Page title={t('company.title')}>
      <QueryResult query={useCompany()}>
        {(company) => (
          <div className="max-w-2xl">
            <Form
              schema={companyEditSchema}
              values={company}
              save={(body) => sendRequest('/admin/company', { method: 'PUT', body })}
              onSaved={isOnboarding ? goBack : undefined}
            >
              <Notice>
                {t('company.code')}: <b>{company.code}</b>. {t('company.codeHint')}
              </Notice>
              <TextField name="name" label={t('fields.legalName')} hint={t('company.nameHint')} />
              <FieldRow>
                <TaxIdField />
                <SelectField
                  name="timeZone"
                  label={t('company.timeZone')}
                  options={getTimeZoneOptions(company.timeZone)}
                />
              </FieldRow>
              <AddressFields />
            </Form>
          </div>
        )}
      </QueryResult>
    </Page>
  );
}
