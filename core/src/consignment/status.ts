import type { Requirement } from '../refusal';
import { statusSchema, type Consignment, type Status } from './consignment';
import type { Stop } from './places';
import { currentSignatures, signatureInBox, type Signature, type SignerRole } from './signature';
import { hasSignedCurrentTerms, reservationsAddedAfter } from './signedContent';
import type { Terms } from './terms';

export const hasReached = (status: Status, milestone: Status): boolean =>
  statusSchema.options.indexOf(status) >= statusSchema.options.indexOf(milestone);

export const hasEnded = (status: Status): boolean => hasReached(status, 'delivered');

/** The truck is at work on it. */
export const isActive = (status: Status): boolean =>
  status === 'loading' || status === 'in_transit';

export const nextStop = (status: Status): Stop =>
  hasReached(status, 'in_transit') ? 'unload' : 'load';

/** For each status that a driver can move to, the one that it follows. */
export const STATUS_BEFORE = {
  assigned: 'draft',
  loading: 'assigned',
  in_transit: 'loading',
  delivered: 'in_transit',
} as const satisfies Partial<Record<Status, Status>>;
export type Advance = keyof typeof STATUS_BEFORE;

/** The statuses in which each box takes a signature, earliest first. */
export const SIGNING_STATUSES: Record<SignerRole, [Status, ...Status[]]> = {
  shipper: ['loading'],
  driver: ['loading', 'in_transit'],
  consignee: ['in_transit'],
};

export function missingFromTerms(terms: Terms): Requirement[] {
  const { goodsLines } = terms;
  const checks: [Requirement, unknown][] = [
    ['shipper', terms.shipper.name],
    ['consignee', terms.consignee.name],
    ['loadAddress', terms.loadAddress],
    ['unloadAddress', terms.unloadAddress],
    ['goods', goodsLines.length > 0 && goodsLines.every((line) => line.description)],
  ];
  return checks.filter(([, present]) => !present).map(([requirement]) => requirement);
}

/** What stands between this driver and the next status, by name. */
export function missingToAdvance(
  consignment: Consignment,
  target: Advance,
  driverId: string,
): Requirement[] {
  const unsigned = (...roles: SignerRole[]) =>
    roles
      .filter((role) => !signatureInBox(consignment, role, driverId))
      .map((role) => `${role}Signature` as const);

  switch (target) {
    case 'assigned':
      return missingFromTerms(consignment);
    case 'loading':
      return [];
    case 'in_transit':
      return [
        ...unsigned('shipper', 'driver'),
        ...(consignment.goodsLines.length === 0 ? (['goods'] as const) : []),
      ];
    case 'delivered':
      return unsigned('driver', 'consignee');
  }
}

/** The consignee's signature, unless it predates a change of the unloading place. */
export function findReceipt(consignment: Consignment): Signature | undefined {
  const signature = currentSignatures(consignment)
    .filter(({ role }) => role === 'consignee')
    .at(-1);
  const isRedirected = consignment.amendments.some(({ subject }) => subject === 'unloadPlace');
  if (signature && isRedirected && !hasSignedCurrentTerms(consignment, signature)) return undefined;
  return signature;
}

/** True from a "goods refused" reservation until the office acts on it or the goods are delivered. */
export const hasOpenRefusal = ({ flags, reservationEntries }: Consignment): boolean =>
  flags.includes('delivery_failed') &&
  reservationEntries.some(({ reason }) => reason === 'goods_refused');

export type NextAction = { kind: 'sign'; role: SignerRole } | { kind: 'advance'; to: Advance };

/** The one thing that this driver should do now; null once the trip has ended. */
export function nextAction(consignment: Consignment, driverId: string): NextAction | null {
  const inBox = (role: SignerRole) => signatureInBox(consignment, role, driverId);

  switch (consignment.status) {
    case 'draft':
      return { kind: 'advance', to: 'assigned' };
    case 'assigned':
      return { kind: 'advance', to: 'loading' };
    case 'loading':
      if (!inBox('shipper')) return { kind: 'sign', role: 'shipper' };
      return inBox('driver')
        ? { kind: 'advance', to: 'in_transit' }
        : { kind: 'sign', role: 'driver' };
    case 'in_transit': {
      if (!inBox('driver')) return { kind: 'sign', role: 'driver' };
      const receipt = findReceipt(consignment);
      return receipt && reservationsAddedAfter(consignment, receipt).length === 0
        ? { kind: 'advance', to: 'delivered' }
        : { kind: 'sign', role: 'consignee' };
    }
    case 'delivered':
    case 'cancelled':
      return null;
  }
}
