import { z } from 'zod';
import { digest } from './fields';

const IMAGE_TYPES = ['image/png', 'image/jpeg'] as const;
export const FILE_TYPES = [...IMAGE_TYPES, 'application/pdf'] as const;
export type FileType = (typeof FILE_TYPES)[number];

export const uploadReplySchema = z.object({ fileId: digest });
