import {
  importEventSchema,
  importPreviewSchema,
  PROGRESS_TYPE,
  type ImportPreview,
  type ImportResult,
} from '@arriero/core/imports/report';
import { LIMITS } from '@arriero/core/limits';
import { Refusal } from '@arriero/core/refusal';
import { ApiError } from '../api/http';
import { requestJson } from '../api/queries';
import { sendRequest } from '../api/session';

const IMPORT_PATH = '/admin/imports/consignments';

export interface ImportProgress {
  done: number;
  total: number;
}

function toFormData(file: File): FormData {
  const formData = new FormData();
  formData.set('file', file);
  return formData;
}

/** Returns the preview with an in-memory copy of `source`, so that the import sends the same bytes. */
export async function previewImport(source: File): Promise<{ file: File; preview: ImportPreview }> {
  if (source.size > LIMITS.importBytes) {
    throw new Refusal('too_large', `File size ${source.size} exceeds ${LIMITS.importBytes} bytes`);
  }
  const file = new File([await source.arrayBuffer()], source.name);
  const options = { query: { dryRun: true }, body: toFormData(file) };
  return { file, preview: await requestJson(IMPORT_PATH, importPreviewSchema, options) };
}

/** The preview that a 422 response carries; undefined for any other error. */
export const getRejectedPreview = (error: unknown): ImportPreview | undefined =>
  error instanceof ApiError ? importPreviewSchema.safeParse(error.body).data : undefined;

async function* readLines(response: Response): AsyncGenerator<string> {
  if (!response.body) return;
  const reader = response.body.pipeThrough(new TextDecoderStream()).getReader();
  let buffer = '';
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    const lines = (buffer + chunk.value).split('\n');
    buffer = lines.pop() ?? '';
    yield* lines;
  }
}

export async function runImport(
  file: File,
  onProgress: (progress: ImportProgress) => void,
): Promise<ImportResult> {
  const response = await sendRequest(IMPORT_PATH, {
    body: toFormData(file),
    headers: { accept: PROGRESS_TYPE },
  });
  for await (const line of readLines(response)) {
    const body: unknown = JSON.parse(line);
    const event = importEventSchema.parse(body);
    if ('error' in event) throw new ApiError(event.error, body);
    if ('created' in event) return event;
    onProgress(event);
  }
  throw new Refusal('unavailable', 'The import response ended without a result');
}
