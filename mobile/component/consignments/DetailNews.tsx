import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import type { Consignment } from '@arriero/core/consignment/consignment';
import { markSeen, selectNotice } from '@/store/consignmentsSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { NewsBanner } from './NewsBanner';

interface Props {
  consignment: Consignment;
  isWithdrawn: boolean;
}

/** A cancellation or withdrawal shows for good. Other news shows until the driver dismisses it. */
export function DetailNews({ consignment, isWithdrawn }: Props) {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const { id, status } = consignment;
  const unseen = useAppSelector((state) => selectNotice(state, id));
  const lasting = status === 'cancelled' ? 'cancelled' : isWithdrawn ? 'withdrawn' : null;
  const isSeenByOpening = unseen !== null && (unseen === 'new' || unseen === lasting);

  useEffect(() => {
    if (isFocused && isSeenByOpening) void dispatch(markSeen(id));
  }, [dispatch, id, isFocused, isSeenByOpening]);

  const news = unseen ?? lasting;
  return (
    news && <NewsBanner consignment={consignment} news={news} dismissible={news !== lasting} />
  );
}
