import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Stop } from '@arriero/core/consignment/places';
import {
  FAILED_DELIVERY_REASONS,
  type ReservationReason,
} from '@arriero/core/consignment/reservation';
import { Banner } from '@/component/common/Banner';
import { ButtonRow } from '@/component/common/ButtonRow';
import { Chip } from '@/component/common/Chip';
import { FormField } from '@/component/common/FormField';
import { Section } from '@/component/common/Section';
import { asksForValue, FOUND_VALUES } from './foundValues';
import { isConsigneeUnavailable } from './reasonTopics';
import type { ReservationForm } from './useReservationForm';

const PRESENT_AT = { load: ['driver', 'shipper'], unload: ['driver', 'consignee'] } as const;

interface Props {
  form: ReservationForm;
  reason: ReservationReason;
  stop: Stop;
}

export function RemarkFields({ form: { control, getValues }, reason, stop }: Props) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control });
  const { field: raisedBy } = useController({ control, name: 'raisedBy' });

  // A rule across fields comes with the API's English message.
  const errorOf = (name: 'foundValue' | 'text') =>
    errors[name] && (getValues(name)?.trim() ? errors[name].message : t('common.field.required'));

  return (
    <>
      {FAILED_DELIVERY_REASONS.includes(reason) && (
        <Banner icon="flag" message={t('reservations.staysInTransit')} />
      )}
      {reason === 'trailer_differs' && (
        <Banner icon="flag" message={t('reservations.officeAmends')} />
      )}
      {asksForValue(reason) && (
        <FormField
          control={control}
          name="foundValue"
          label={t(`reservations.found.${reason}`)}
          error={errorOf('foundValue')}
          keyboardType={FOUND_VALUES[reason].keyboardType}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      <FormField
        control={control}
        name="text"
        label={t('reservations.words')}
        error={errorOf('text')}
        multiline
      />
      {!isConsigneeUnavailable(reason) && (
        <Section title={t('reservations.raisedBy')}>
          <ButtonRow>
            {PRESENT_AT[stop].map((role) => (
              <Chip
                key={role}
                label={t(`common.signer.${role}`)}
                selected={raisedBy.value === role}
                onPress={() => raisedBy.onChange(role)}
              />
            ))}
          </ButtonRow>
        </Section>
      )}
    </>
  );
}
