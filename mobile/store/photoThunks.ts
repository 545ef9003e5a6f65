import { z } from 'zod';
import { interruptedPhoto, pickPhoto, type PhotoSource } from '@/services/photos/pickPhoto';
import { shrinkImage } from '@/services/photos/shrinkImage';
import { createUserThunk, type UserThunkTools } from './thunk';

const FORM_BEHIND_CAMERA = 'formBehindCamera';

const waitingFormSchema = z.object({
  screen: z.string(),
  params: z.looseObject({}),
  values: z.looseObject({}),
});
type WaitingForm = z.infer<typeof waitingFormSchema>;

async function storePhoto(uri: string | null, { services, device }: UserThunkTools) {
  if (!uri) return null;
  return services.files.store(await device.files.readUri(await shrinkImage(uri)), 'image/jpeg');
}

/** Android may end the app while the camera is open, so the form waits on disk meanwhile. */
export const takePhoto = createUserThunk(
  'photos/take',
  async ({ source, form }: { source: PhotoSource; form: WaitingForm }, tools) => {
    const { cache } = tools.services;
    await cache.set(FORM_BEHIND_CAMERA, form);
    const uri = await pickPhoto(source).finally(() => cache.remove(FORM_BEHIND_CAMERA));
    return storePhoto(uri, tools);
  },
);

/** Gives that form back once, with the photo if the system kept it. */
export const recoverForm = createUserThunk('photos/recoverForm', async (_, tools) => {
  const { cache } = tools.services;
  const form = await cache.get(FORM_BEHIND_CAMERA, waitingFormSchema);
  if (!form) return null;
  // The system may have cleared the camera's cache file too. The form is restored without it.
  const photoFileId = await storePhoto(await interruptedPhoto(), tools).catch(() => null);
  await cache.remove(FORM_BEHIND_CAMERA);
  return { ...form, photoFileId };
});
