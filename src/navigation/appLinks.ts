import { getStateFromPath } from '@react-navigation/native';
import { z } from 'zod';

const LINK_CONFIG = {
  screens: {
    InvitationJoin: 'invitation/:token',
    BankConsent: 'bank-consent',
    DocumentDetail: 'accounts/:accountId/documents/:documentId',
    InvoiceDetail: 'accounts/:accountId/invoices/:invoiceId',
    Postbox: 'accounts/:accountId/postbox',
    Invoices: 'accounts/:accountId/invoices',
    BankAccounts: 'accounts/:accountId/bank-accounts',
  },
};

const idSchema = z.string().regex(/^[\w-]+$/);

const accountLinkSchema = z.discriminatedUnion('name', [
  z.object({
    name: z.literal('DocumentDetail'),
    params: z.object({ accountId: idSchema, documentId: idSchema }),
  }),
  z.object({
    name: z.literal('InvoiceDetail'),
    params: z.object({ accountId: idSchema, invoiceId: idSchema }),
  }),
  z.object({
    name: z.enum(['Postbox', 'Invoices', 'BankAccounts']),
    params: z.object({ accountId: idSchema }),
  }),
]);

const appLinkSchema = z.discriminatedUnion('name', [
  z.object({
    name: z.literal('InvitationJoin'),
    params: z.object({ token: z.string().regex(/^[\w-]+$/) }),
  }),
  z.object({
    name: z.literal('BankConsent'),
    params: z.object({
      state: z.string(),
      code: z.string().optional(),
      error: z.string().optional(),
      iss: z.string().optional(),
    }),
  }),
  accountLinkSchema,
]);

/** The route that a deep link opens. */
export type AppLink = z.infer<typeof appLinkSchema>;

/** A link to a screen of one account. */
export type AccountLink = z.infer<typeof accountLinkSchema>;

export function isAccountLink(link: AppLink): link is AccountLink {
  return 'accountId' in link.params;
}

/** Returns the route of `url`, or null if `url` is not a valid link that starts with `prefix`. */
export function parseAppLink(url: string, prefix: string): AppLink | null {
  if (!url.startsWith(prefix)) {
    return null;
  }
  const state = getStateFromPath(url.slice(prefix.length), LINK_CONFIG);
  return appLinkSchema.safeParse(state?.routes[0]).data ?? null;
}
