import type { Consignment } from '@arriero/core/consignment/consignment';
import { isActive } from '@arriero/core/consignment/status';

/**
 * The day by which the driver's present task was due. A trip under way is measured against its
 * delivery date when it has one, so the second day of a two-day haul is not late.
 */
export const dueDate = ({ status, plannedDate, plannedDeliveryDate }: Consignment) =>
  (status === 'in_transit' && plannedDeliveryDate) || plannedDate;

const inWorkingOrder = (one: Consignment, other: Consignment) =>
  Number(isActive(other.status)) - Number(isActive(one.status)) ||
  one.plannedDate.localeCompare(other.plannedDate) ||
  one.number.localeCompare(other.number);

/** Open work as a driver's day: what is under way, what is late or due today, and what is to come. */
export function agendaOf(open: Consignment[], today: string) {
  const isUpcoming = ({ status, plannedDate }: Consignment) =>
    !isActive(status) && plannedDate > today;
  const ordered = [...open].sort(inWorkingOrder);
  return {
    due: ordered.filter((consignment) => !isUpcoming(consignment)),
    upcoming: ordered.filter(isUpcoming),
  };
}
