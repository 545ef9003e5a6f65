import { randomBytes } from 'node:crypto';
import { parseArgs } from 'node:util';
import { companySchema, newPasswordSchema, userSchema } from '@arriero/core/accounts/account';
import { companyDetailsSchema } from '@arriero/core/accounts/administration';
import { parseOrRefuse } from '@arriero/core/refusal';
import { z } from 'zod';
import { createCompany } from './accounts/companies';
import { environmentSchema } from './config';
import { openDatabase } from './database/database';
import { exitWith } from './exit';

const USAGE = `Adds a company and its first admin to the database at DATABASE_URL.

  npm run company:create -- --code ACME --name "Transportes Acme S.L." --tax-id B12345674 \\
    --admin-name "Marta Soler" --admin-email marta@acme.example [--time-zone Europe/Madrid]

The admin's password is ADMIN_PASSWORD if that is set. Otherwise one is made and printed.`;

const details = companyDetailsSchema.shape;
const flagsSchema = z.object({
  code: companySchema.shape.code,
  name: details.name,
  'tax-id': details.taxId,
  'time-zone': details.timeZone.default('Europe/Madrid'),
  'admin-name': userSchema.shape.name,
  'admin-email': userSchema.shape.email,
});
const settingsSchema = environmentSchema
  .pick({ DATABASE_URL: true })
  .extend({ PUBLIC_URL: z.string().default(''), ADMIN_PASSWORD: newPasswordSchema.optional() });

async function run(args: string[]): Promise<void> {
  const options = Object.fromEntries(
    flagsSchema.keyof().options.map((flag) => [flag, { type: 'string' } as const]),
  );
  const flags = parseOrRefuse(flagsSchema, parseArgs({ args, options }).values);
  const { DATABASE_URL, PUBLIC_URL, ADMIN_PASSWORD } = parseOrRefuse(settingsSchema, process.env);
  const password = ADMIN_PASSWORD ?? randomBytes(12).toString('base64url');

  const database = await openDatabase({
    databaseUrl: DATABASE_URL,
    publicUrl: PUBLIC_URL,
    poolSize: 1,
  });
  const { company, admin } = await createCompany(
    database,
    // The admin fills in the address in the panel.
    companySchema
      .omit({ id: true })
      .parse({ ...flags, taxId: flags['tax-id'], timeZone: flags['time-zone'] }),
    { name: flags['admin-name'], email: flags['admin-email'], password },
  ).finally(() => database.close());

  console.log(`${company.name} is ready. Its admin signs in at ${PUBLIC_URL}/panel/ with:
  Company code: ${company.code}
  E-mail: ${admin.email}
  Password: ${ADMIN_PASSWORD ? '(ADMIN_PASSWORD)' : password}`);
}

const args = process.argv.slice(2);
if (args.length === 0 || args.includes('--help')) {
  console.log(USAGE);
  process.exitCode = args.length === 0 ? 1 : 0;
} else {
  await run(args).catch((error) => exitWith('The company was not created', error));
}
