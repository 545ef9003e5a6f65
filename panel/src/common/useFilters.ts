import { useSearchParams } from 'react-router';
import type { z } from 'zod';

/** The filters in the query string. Parameters that fail `schema` are ignored. */
export function useFilters<Shape extends Record<string, z.ZodOptional>>(
  schema: z.ZodObject<Shape>,
) {
  const [params] = useSearchParams();
  const valid = [...params].filter(([name, value]) => schema.shape[name]?.safeParse(value).success);
  return schema.parse(Object.fromEntries(valid));
}
