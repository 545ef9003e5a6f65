import { useRoute, type RouteProp } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import {
  useController,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useAttempt } from '@/component/common/useAttempt';
import { mayUseCamera, type PhotoSource } from '@/services/photos/pickPhoto';
import { useAppDispatch } from '@/store/hooks';
import { takePhoto } from '@/store/photoThunks';

export interface PhotosOfForm<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  /** A field that holds the ids of stored files. */
  name: FieldPath<Values>;
  /** With room for one only, a new photo replaces it. */
  limit: number;
}

/** What `useInterruptedForm` adds to the params of the screen that it reopens. */
type Reopened<Values> = { recovered?: { values: Values; photoFileId: string | null } } | undefined;

export function usePhotos<Values extends FieldValues, Output>({
  form,
  name,
  limit,
}: PhotosOfForm<Values, Output>) {
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const route = useRoute<RouteProp<Record<string, Reopened<Values>>>>();
  const { recovered, ...params } = route.params ?? {};
  const { field, fieldState } = useController({ control: form.control, name });
  const [isCameraDenied, setCameraDenied] = useState(false);
  const fileIds: string[] = field.value;

  function add(fileId: string | null) {
    if (fileId) field.onChange([...new Set([...form.getValues(name), fileId])].slice(-limit));
  }

  const restore = useEffectEvent(() => {
    if (!recovered) return;
    form.reset(recovered.values, { keepDefaultValues: true });
    add(recovered.photoFileId);
  });
  useEffect(() => restore(), []);

  const take = (source: PhotoSource) =>
    attempt(async () => {
      const isDenied = source === 'camera' && !(await mayUseCamera());
      setCameraDenied(isDenied);
      if (isDenied) return;
      const waiting = { screen: route.name, params, values: form.getValues() };
      add(await dispatch(takePhoto({ source, form: waiting })).unwrap());
    });

  const remove = (fileId: string) => field.onChange(fileIds.filter((kept) => kept !== fileId));
  return { fileIds, error: fieldState.error?.message, isCameraDenied, take, remove };
}
