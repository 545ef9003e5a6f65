import { complianceReplySchema } from '@arriero/core/compliance/requests';
import { useApi } from '../api/queries';

export const useCompliance = (consignmentId: string) =>
  useApi(`/admin/consignments/${consignmentId}/compliance`, complianceReplySchema);
