import { errorReplySchema } from '@arriero/core/refusal';
import type { FastifyDynamicSwaggerOptions } from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

export const openApiOptions: FastifyDynamicSwaggerOptions = {
  openapi: {
    openapi: '3.1.0',
    info: { title: 'Arriero', version: '1.0.0' },
    components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
  },
  // Adds what all routes share: the roles that they declare, and the one error shape.
  transform({ schema = {}, ...document }) {
    const { roles = [] } = document.route.config ?? {};
    return jsonSchemaTransform({
      ...document,
      schema: {
        ...schema,
        security: roles === 'public' ? [] : [{ accessToken: [...roles] }],
        response: Object.assign({ default: errorReplySchema }, schema.response),
      },
    });
  },
};
