import type { Account } from '../../src/api/accounts';
import type { Challenge } from '../../src/api/auth';
import type { Invitation } from '../../src/api/invitations';
import type { Member } from '../../src/api/members';
import type { Profile } from '../../src/api/profile';

export const USER_ID = 'user-1';
export const ACCOUNT_ID = 'account-1';
export const BUSINESS_ACCOUNT_ID = 'account-2';
export const SESSION = {
  token: 'session-token',
  userId: USER_ID,
  language: 'en',
} as const;
export const CHALLENGE: Challenge = {
  challengeId: 'challenge-1',
  resendAfterSeconds: 30,
};

/** What a member may do without "May pay invoices". */
export const FULL_ACCESS_PERMISSIONS: Account['permissions'] = [
  'change_content',
  'manage_directory',
  'view_all_mail',
];

/** A private account on the free plan, with a verified address. */
export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: ACCOUNT_ID,
    type: 'private',
    name: 'Lena Brändli',
    businessAddress: null,
    postboxEmail: 'lena.braendli.k7m2x9@couvert.example',
    role: 'owner',
    access: 'full',
    visibilityVersion: 0,
    permissions: [
      ...FULL_ACCESS_PERMISSIONS,
      'block_senders',
      'delete_account',
      'manage_bank_accounts',
      'manage_members',
      'manage_plan',
      'manage_redirecting',
      'pay_invoices',
      'purge_documents',
      'replace_postbox_address',
    ],
    needsAddressVerification: false,
    plan: 'free',
    planEnd: null,
    starterUploadsUsed: 0,
    starterUploadLimit: 25,
    storageUsedBytes: 0,
    storageLimitBytes: 1024 ** 3,
    mailRefusal: null,
    forwardingLimitBytes: 18 * 1024 ** 2,
    planAllowsRedirecting: false,
    redirectStatus: 'off',
    redirectAddress: null,
    redirectCode: 'K7M2X9QF',
    isTransactionAccountEnabled: true,
    balanceChf: '0.00',
    uncoveredReversalChf: '0.00',
    deletionDueAt: null,
    webAppUrl: 'https://couvert.example/web/accounts/account-1?user=user-1',
    ...overrides,
  };
}

/** A business account in which the user is an admin. */
export function buildBusinessAccount(
  overrides: Partial<Account> = {},
): Account {
  return buildAccount({
    id: BUSINESS_ACCOUNT_ID,
    type: 'business',
    name: 'Atelier Lindhorn GmbH',
    postboxEmail: 'atelier.lindhorn.p4t8w3@couvert.example',
    role: 'admin',
    permissions: [
      ...FULL_ACCESS_PERMISSIONS,
      'edit_account',
      'manage_bank_accounts',
      'manage_members',
      'manage_plan',
      'manage_redirecting',
      'pay_invoices',
      'purge_documents',
    ],
    plan: 'starter',
    ...overrides,
  });
}

export function buildAssignedAccount(): Account {
  return buildBusinessAccount({
    role: 'member',
    access: 'assigned',
    permissions: ['change_content'],
    starterUploadsUsed: null,
    storageUsedBytes: null,
    balanceChf: null,
    uncoveredReversalChf: null,
  });
}

export function buildReadOnlyAccount(): Account {
  return buildBusinessAccount({
    role: 'member',
    access: 'read_only',
    permissions: ['view_all_mail'],
  });
}

/** The private account of another person, in which the user may pay. */
export function buildSharedAccount(overrides: Partial<Account> = {}): Account {
  return buildAccount({
    id: 'account-shared',
    name: 'Marco Delmenico',
    role: 'member',
    permissions: [...FULL_ACCESS_PERMISSIONS, 'pay_invoices'],
    ...overrides,
  });
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: USER_ID,
    name: 'Lena Brändli',
    email: 'lena@braendli.example',
    language: 'en',
    birthDate: '1988-03-14',
    privateAddress: {
      street: 'Lindmattweg 12',
      postcode: '8045',
      town: 'Zürich',
    },
    addressVerified: true,
    letterSentAt: null,
    nextLetterAt: null,
    notifications: {
      newMail: true,
      documentForwarded: true,
      documentReminder: true,
      invoiceDue: true,
      paymentFailed: true,
      paymentOverdue: true,
      consentExpiring: true,
    },
    recoveryUsableFrom: null,
    deletionDueAt: null,
    ...overrides,
  };
}

export function buildMember(overrides: Partial<Member> = {}): Member {
  return {
    id: 'member-2',
    userId: 'user-2',
    name: 'Nadia Caflisch',
    email: 'nadia@lindhorn.example',
    role: 'member',
    access: 'full',
    status: 'active',
    mayPayInvoices: true,
    invitedAt: '2027-01-07T09:00:00Z',
    isInvitationExpired: false,
    isCurrentUser: false,
    canManage: true,
    ...overrides,
  };
}

export function buildInvitation(
  overrides: Partial<Invitation> = {},
): Invitation {
  return {
    accountName: 'Atelier Lindhorn GmbH',
    email: 'nadia@lindhorn.example',
    accountType: 'business',
    role: 'member',
    access: 'full',
    hasLogin: false,
    ...overrides,
  };
}
