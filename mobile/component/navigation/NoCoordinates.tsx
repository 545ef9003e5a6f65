import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Consignment } from '@arriero/core/consignment/consignment';
import { formatAddress, placeOf, type Stop } from '@arriero/core/consignment/places';
import { pointOf } from '@arriero/core/navigation/directions';
import { Button } from '@/component/common/Button';
import { Text } from '@/component/common/Text';
import { useAttempt } from '@/component/common/useAttempt';

/** Explains a stop's disabled Navigate button and offers to copy the address. */
export function NoCoordinates({ consignment, stop }: { consignment: Consignment; stop: Stop }) {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const [copiedAddress, setCopiedAddress] = useState<string>();
  const place = placeOf(consignment, stop);
  const address = formatAddress(place);
  const isCopied = copiedAddress === address;
  if (pointOf(place) || !address) return null;

  async function copyAddress() {
    if (await setStringAsync(address)) setCopiedAddress(address);
  }

  return (
    <>
      <Text size="small" color="soft">
        {t('navigation.noCoordinates')}
      </Text>
      <Button
        icon={isCopied ? 'check' : 'copy'}
        label={t(isCopied ? 'navigation.copied' : 'navigation.copyAddress')}
        onPress={() => attempt(copyAddress)}
      />
    </>
  );
}
