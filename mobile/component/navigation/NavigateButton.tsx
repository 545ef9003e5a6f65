import { useTranslation } from 'react-i18next';
import type { Consignment } from '@arriero/core/consignment/consignment';
import { nextStop } from '@arriero/core/consignment/status';
import { Button } from '@/component/common/Button';
import { Text } from '@/component/common/Text';
import { useDirections } from './useDirections';

interface Props {
  consignment: Consignment;
  primary: boolean;
}

/** Directions to the next stop. */
export function NavigateButton({ consignment, primary }: Props) {
  const { t } = useTranslation();
  const directions = useDirections(consignment, nextStop(consignment.status));
  return (
    <>
      <Button variant={primary ? 'primary' : 'outline'} {...directions} />
      {directions.disabled && (
        <Text size="small" color="soft" className="text-center">
          {t('navigation.openForAddress')}
        </Text>
      )}
    </>
  );
}
