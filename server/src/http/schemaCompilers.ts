import { invalidInput } from '@arriero/core/refusal';
import type { FastifySchemaCompiler, FastifySerializerCompiler } from 'fastify';
import { z } from 'zod';

export const compileValidator: FastifySchemaCompiler<z.ZodType> = ({ schema }) => {
  const compiled = z.compile(schema);
  return (input) => {
    const { data, error } = compiled.safeParse(input);
    return error ? { error: invalidInput(error) } : { value: data };
  };
};

/** Parsing a reply strips every field that its schema does not declare. */
export const compileSerializer: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  const compiled = z.compile(schema);
  return (reply) => JSON.stringify(compiled.parse(reply));
};
