import { useTranslation } from 'react-i18next';
import type { Consignment } from '@arriero/core/consignment/consignment';
import type { Stop } from '@arriero/core/consignment/places';
import { RoundButton } from '@/component/common/RoundButton';
import { useDirections } from './useDirections';

interface Props {
  consignment: Consignment;
  stop: Stop;
  primary: boolean;
}

export function NavigateRoundButton({ consignment, stop, primary }: Props) {
  const { t } = useTranslation();
  const directions = useDirections(consignment, stop);
  return (
    <RoundButton
      caption={t('navigation.navigate')}
      variant={primary ? 'primary' : 'outline'}
      {...directions}
    />
  );
}
