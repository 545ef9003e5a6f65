import type { Stop } from '@arriero/core/consignment/places';
import {
  FAILED_DELIVERY_REASONS,
  type ReservationReason,
} from '@arriero/core/consignment/reservation';

export interface Topic {
  name: 'goods' | 'packaging' | 'differs' | 'unchecked' | 'handling' | 'failed';
  icon: string;
  reasons: readonly ReservationReason[];
}

const AT_EITHER_STOP: Topic[] = [
  {
    name: 'goods',
    icon: 'boxes-stacked',
    reasons: ['goods_damaged', 'goods_wet', 'goods_frozen', 'goods_poor_state', 'temperature'],
  },
  {
    name: 'packaging',
    icon: 'box-open',
    reasons: ['packaging_damaged', 'packaging_inadequate', 'packaging_none'],
  },
  {
    name: 'differs',
    icon: 'scale-unbalanced',
    reasons: ['count_differs', 'weight_differs', 'trailer_differs', 'seal'],
  },
];

/** The reasons that make sense at each stop, grouped so that the choice fits on one screen. */
export const TOPICS: Record<Stop, Topic[]> = {
  load: [
    ...AT_EITHER_STOP,
    {
      name: 'unchecked',
      icon: 'eye-slash',
      reasons: [
        'unchecked_loaded_by_sender',
        'unchecked_sealed',
        'unchecked_too_many',
        'unchecked_weather',
      ],
    },
    {
      name: 'handling',
      icon: 'truck-ramp-box',
      reasons: [
        'loaded_by_sender',
        'loaded_by_driver_in_bad_weather',
        'open_vehicle',
        'unprotected_from_weather',
      ],
    },
  ],
  unload: [
    ...AT_EITHER_STOP,
    {
      name: 'handling',
      icon: 'truck-ramp-box',
      reasons: ['unloaded_by_consignee', 'unloaded_by_driver_in_bad_weather'],
    },
    { name: 'failed', icon: 'ban', reasons: FAILED_DELIVERY_REASONS },
  ],
};

/** True for the reasons that only the driver can raise, and that no consignee signature follows. */
export const isConsigneeUnavailable = (reason: ReservationReason): boolean =>
  reason === 'nobody_present' || reason === 'will_not_sign';
