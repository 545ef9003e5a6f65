import { useMemo } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Language } from '@arriero/core/language';
import { ROAD_COUNTRIES } from '@arriero/core/roadCountries';
import { countryName } from '@arriero/core/scan/countries';
import { SelectField } from '@/component/common/SelectField';
import { useLanguage } from '@/i18n/i18n';
import { useDraftContext } from './DraftContext';
import { DraftField } from './DraftField';

const FREQUENT_COUNTRIES = ['ES', 'FR', 'PT'];

/** `selectedCode` may come from a client outside `ROAD_COUNTRIES`. */
function listCountryOptions(selectedCode: string, language: Language) {
  const firstCodes = [...new Set([...FREQUENT_COUNTRIES, selectedCode])].filter(Boolean);
  const toOption = (code: string) => ({ value: code, title: countryName(code, language) });
  const otherOptions = ROAD_COUNTRIES.filter((code) => !firstCodes.includes(code))
    .map(toOption)
    .sort((a, b) => a.title.localeCompare(b.title, language));
  return [...firstCodes.map(toOption), ...otherOptions];
}

interface Props {
  name: 'shipper' | 'consignee' | 'load' | 'unload';
  isRequired?: boolean;
  /** Shown, with a warning, while the country is blank. Without it, a blank country is an option. */
  defaultCountry?: string;
}

export function AddressFields({ name, isRequired, defaultCountry }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { form, getWarning } = useDraftContext();
  const { field: countryField } = useController({ control: form.control, name: `${name}.country` });
  const country = countryField.value || defaultCountry || '';
  const isDefaultCountry = !countryField.value && country !== '';
  const blankOptions = defaultCountry ? [] : [{ value: '', title: t('scan.noCountry') }];
  const countryOptions = useMemo(() => listCountryOptions(country, language), [country, language]);

  return (
    <>
      <DraftField
        name={`${name}.address`}
        label={t(`scan.address.${name}`)}
        isRequired={isRequired}
        autoCapitalize="words"
      />
      <DraftField name={`${name}.town`} label={t('scan.town')} autoCapitalize="words" />
      <View className="flex-row gap-2">
        <DraftField
          name={`${name}.postcode`}
          label={t('scan.postcode')}
          autoCapitalize="characters"
          className="w-[42%]"
        />
        <View className="flex-1">
          <SelectField
            title={t('scan.country')}
            selected={country}
            options={[...blankOptions, ...countryOptions]}
            warning={
              isDefaultCountry ? t('scan.checkField') : getWarning(countryField.name, country)
            }
            onSelect={countryField.onChange}
          />
        </View>
      </View>
    </>
  );
}
