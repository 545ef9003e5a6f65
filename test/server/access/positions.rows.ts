import { randomUUID } from 'node:crypto';
import { STAFF, type Rows } from './world';

export default {
  'POST /positions': {
    roles: ['driver'],
    sample({ inTransit }) {
      const now = new Date().toISOString();
      const fix = { lat: 39.98, lng: -0.04, accuracyM: 8, recordedAt: now };
      return {
        body: {
          sentAt: now,
          positions: [{ id: randomUUID(), consignmentId: inTransit.id, ...fix }],
        },
      };
    },
  },
  'GET /positions/latest': { roles: STAFF },
} satisfies Rows;
