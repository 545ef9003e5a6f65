import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { recoverForm } from '@/store/photoThunks';
import { useLoaded } from '@/store/useLoaded';

/** Reopens the form that was behind the camera when Android ended the app. */
export function useInterruptedForm(): void {
  const navigation = useNavigation();
  const { value: form } = useLoaded(recoverForm, undefined);
  useEffect(() => {
    if (!form) return;
    const { screen, params, ...recovered } = form;
    navigation.dispatch(CommonActions.navigate(screen, { ...params, recovered }));
  }, [form, navigation]);
}
