import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Consignment } from '@arriero/core/consignment/consignment';
import type { SignerRole } from '@arriero/core/consignment/signature';
import { FormField } from '@/component/common/FormField';
import { Text } from '@/component/common/Text';
import { Touchable } from '@/component/common/Touchable';
import { findEarlierSigners } from '@/store/consignmentsSlice';
import { useLoaded } from '@/store/useLoaded';
import type { SignerForm } from './useSigning';

const NAMES_THAT_FIT = 2;

/** A given name and the first surname. */
const shortened = (name: string) => name.split(' ', 2).join(' ');

interface Props {
  form: SignerForm;
  consignment: Consignment;
  role: SignerRole;
}

/** Until there is a name, those who signed at this site before take the place of the ID. */
export function SignerFields({ form, consignment, role }: Props) {
  const { t } = useTranslation();
  const [site] = useState({ consignment, role });
  const { value: earlier = [] } = useLoaded(findEarlierSigners, site);
  const earlierNames = earlier.slice(0, NAMES_THAT_FIT).map(({ signerName }) => signerName);
  const [isNamed, setNamed] = useState(form.getValues('signerName') !== '');

  function pick(name: string) {
    form.setValue('signerName', name, { shouldValidate: true });
    setNamed(true);
  }

  return (
    <View className="flex-row items-start gap-2">
      <FormField
        control={form.control}
        name="signerName"
        label={t('signature.name')}
        autoCapitalize="words"
        autoCorrect={false}
        disableFullscreenUI
        onFocus={() => setNamed(true)}
        className="flex-1"
      />
      {isNamed || earlierNames.length === 0 ? (
        <FormField
          control={form.control}
          name="signerIdDoc"
          label={t('signature.idDocument')}
          autoCapitalize="characters"
          autoCorrect={false}
          disableFullscreenUI
          className="w-[48%] max-w-48"
        />
      ) : (
        earlierNames.map((name) => (
          <Touchable
            key={name}
            aria-label={name}
            onPress={() => pick(name)}
            className="flex-1 justify-center self-stretch rounded-2xl border-2 border-brand bg-wash px-0.5"
          >
            <Text size="small" weight="bold" className="text-center">
              {shortened(name)}
            </Text>
          </Touchable>
        ))
      )}
    </View>
  );
}
