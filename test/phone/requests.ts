import type { SyncItem } from '@arriero/core/sync/items';
import type { HttpRequest } from '@/services/api/http';
import { recordIdOf } from '@/services/database/outbox';

export const isPush = ({ path }: HttpRequest) => path === '/sync';
export const isUpload = ({ path }: HttpRequest) => path === '/files';
export const isPull = ({ path }: HttpRequest) => path === '/consignments';

export const listPushedItems = (requests: HttpRequest[]): SyncItem[] =>
  requests.filter(isPush).flatMap(({ json }) => (json as { items: SyncItem[] }).items);

export const isPushOfRecord = (recordId: string) => (request: HttpRequest) =>
  listPushedItems([request]).some((item) => recordIdOf(item) === recordId);
