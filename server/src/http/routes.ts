import { id } from '@arriero/core/fields';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

/** A feature's routes, typed by their zod schemas. */
export type Routes = FastifyPluginAsyncZod;

export const idParams = z.object({ id });
