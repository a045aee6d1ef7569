import accountActions from './it/accountActions.json';
import accounts from './it/accounts.json';
import appLock from './it/appLock.json';
import archive from './it/archive.json';
import auth from './it/auth.json';
import banking from './it/banking.json';
import bills from './it/bills.json';
import bookkeeping from './it/bookkeeping.json';
import business from './it/business.json';
import collaboration from './it/collaboration.json';
import common from './it/common.json';
import controls from './it/controls.json';
import details from './it/details.json';
import errors from './it/errors.json';
import ebanking from './it/ebanking.json';
import invoices from './it/invoices.json';
import legal from './it/legal.json';
import newPayment from './it/newPayment.json';
import editPages from './it/editPages.json';
import notifications from './it/notifications.json';
import partners from './it/partners.json';
import paySeveral from './it/paySeveral.json';
import postbox from './it/postbox.json';
import postboxAddress from './it/postboxAddress.json';
import profile from './it/profile.json';
import repeats from './it/repeats.json';
import reminders from './it/reminders.json';
import scan from './it/scan.json';
import security from './it/security.json';
import settings from './it/settings.json';
import shareIn from './it/shareIn.json';
import totals from './it/totals.json';
import taxReturn from './it/taxReturn.json';
import ui from './it/ui.json';

export const it = {
  accountActions,
  accounts,
  appLock,
  archive,
  auth,
  banking,
  bills,
  bookkeeping,
  business,
  collaboration,
  common,
  controls,
  details,
  errors,
  ebanking,
  invoices,
  legal,
  newPayment,
  editPages,
  notifications,
  partners,
  paySeveral,
  postbox,
  postboxAddress,
  profile,
  repeats,
  reminders,
  scan,
  security,
  settings,
  shareIn,
  totals,
  taxReturn,
  ui,
};
