import { z } from 'zod';

export const linkKindSchema = z.enum(['copy', 'deca']);
export type LinkKind = z.infer<typeof linkKindSchema>;

/** At least 32 random hex digits, or as many base64url characters. */
export const linkTokenSchema = z.string().regex(/^[\w-]{32,64}$/, 'Expected a link token');

export const publicLink = (publicUrl: string, kind: LinkKind, token: string): string =>
  `${publicUrl.replace(/\/$/, '')}/${kind}/${token}`;

export const tokenOfLink = (link: string): string => link.slice(link.lastIndexOf('/') + 1);
