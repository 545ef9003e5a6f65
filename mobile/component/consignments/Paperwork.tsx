import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Consignment } from '@arriero/core/consignment/consignment';
import { signatureInBox, signerRoleSchema } from '@arriero/core/consignment/signature';
import { SIGNING_STATUSES } from '@arriero/core/consignment/status';
import { Row } from '@/component/common/Row';
import { RowGroup } from '@/component/common/RowGroup';
import { dotted } from '@/utils/dotted';

interface Props {
  consignment: Consignment;
  driverId: string;
}

/** The boxes that take a signature now, and the note as it stands. */
export function Paperwork({ consignment, driverId }: Props) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { id: consignmentId, status } = consignment;
  const roles = signerRoleSchema.options.filter((role) => SIGNING_STATUSES[role].includes(status));

  return (
    <RowGroup>
      {roles.map((role) => {
        const signature = signatureInBox(consignment, role, driverId);
        return (
          <Row
            key={role}
            icon={signature ? 'circle-check' : 'circle'}
            iconColor={signature ? 'ok' : 'ink'}
            title={t(`common.signatureOf.${role}`)}
            subtitle={
              signature ? dotted(signature.signerName, t('detail.signAgain')) : t('detail.unsigned')
            }
            onPress={() => navigate('SignaturePad', { consignmentId, role })}
          />
        );
      })}
      <Row
        icon="file-lines"
        title={t('detail.viewNote')}
        onPress={() => navigate('NoteViewer', { consignmentId })}
      />
    </RowGroup>
  );
}
