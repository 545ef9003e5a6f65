import {
  companyEditSchema,
  companyRecordSchema,
  newUserSchema,
  passwordResetSchema,
  userEditSchema,
  userRecordSchema,
  usersReplySchema,
} from '@arriero/core/accounts/administration';
import { idParams, type Routes } from '../http/routes';
import { editCompany, getCompany } from './companies';
import { createUser, editUser, selectUsers, setPassword } from './users';

export const accountAdminRoutes: Routes = async (app) => {
  const config = { roles: ['admin'] } as const;

  app.get(
    '/admin/company',
    {
      config,
      schema: { summary: "The company's details", response: { 200: companyRecordSchema } },
    },
    (request) => request.inCompany(getCompany),
  );

  app.put(
    '/admin/company',
    {
      config,
      schema: {
        summary: "Edit the company's details",
        body: companyEditSchema,
        response: { 200: companyRecordSchema },
      },
    },
    (request) => request.inCompany((scope) => editCompany(scope, request.body)),
  );

  app.get(
    '/admin/users',
    { config, schema: { summary: 'Every user, by name', response: { 200: usersReplySchema } } },
    async (request) => ({
      users: await request.inCompany((scope) => selectUsers(scope).execute()),
    }),
  );

  app.post(
    '/admin/users',
    {
      config,
      schema: { summary: 'Add a user', body: newUserSchema, response: { 201: userRecordSchema } },
    },
    async (request, reply) =>
      reply.status(201).send(await request.inCompany((scope) => createUser(scope, request.body))),
  );

  app.put(
    '/admin/users/:id',
    {
      config,
      schema: {
        summary: 'Edit, disable or enable a user',
        params: idParams,
        body: userEditSchema,
        response: { 200: userRecordSchema },
      },
    },
    (request) => request.inCompany((scope) => editUser(scope, request.params.id, request.body)),
  );

  app.post(
    '/admin/users/:id/password',
    {
      config,
      schema: {
        summary: "Reset a user's password and end their logins",
        params: idParams,
        body: passwordResetSchema,
      },
    },
    async (request, reply) => {
      const { params, body } = request;
      await request.inCompany((scope) => setPassword(scope, params.id, body.password));
      return reply.status(204).send();
    },
  );
};
