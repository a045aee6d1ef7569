import accountActions from './fr/accountActions.json';
import accounts from './fr/accounts.json';
import appLock from './fr/appLock.json';
import archive from './fr/archive.json';
import auth from './fr/auth.json';
import banking from './fr/banking.json';
import bills from './fr/bills.json';
import bookkeeping from './fr/bookkeeping.json';
import business from './fr/business.json';
import collaboration from './fr/collaboration.json';
import common from './fr/common.json';
import controls from './fr/controls.json';
import details from './fr/details.json';
import errors from './fr/errors.json';
import ebanking from './fr/ebanking.json';
import invoices from './fr/invoices.json';
import legal from './fr/legal.json';
import newPayment from './fr/newPayment.json';
import editPages from './fr/editPages.json';
import notifications from './fr/notifications.json';
import partners from './fr/partners.json';
import paySeveral from './fr/paySeveral.json';
import postbox from './fr/postbox.json';
import postboxAddress from './fr/postboxAddress.json';
import profile from './fr/profile.json';
import repeats from './fr/repeats.json';
import reminders from './fr/reminders.json';
import scan from './fr/scan.json';
import security from './fr/security.json';
import settings from './fr/settings.json';
import shareIn from './fr/shareIn.json';
import totals from './fr/totals.json';
import taxReturn from './fr/taxReturn.json';
import ui from './fr/ui.json';

export const fr = {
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
