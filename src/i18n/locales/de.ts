import accountActions from './de/accountActions.json';
import accounts from './de/accounts.json';
import appLock from './de/appLock.json';
import archive from './de/archive.json';
import auth from './de/auth.json';
import banking from './de/banking.json';
import bills from './de/bills.json';
import bookkeeping from './de/bookkeeping.json';
import business from './de/business.json';
import collaboration from './de/collaboration.json';
import common from './de/common.json';
import controls from './de/controls.json';
import details from './de/details.json';
import errors from './de/errors.json';
import ebanking from './de/ebanking.json';
import invoices from './de/invoices.json';
import legal from './de/legal.json';
import newPayment from './de/newPayment.json';
import editPages from './de/editPages.json';
import notifications from './de/notifications.json';
import partners from './de/partners.json';
import paySeveral from './de/paySeveral.json';
import postbox from './de/postbox.json';
import postboxAddress from './de/postboxAddress.json';
import profile from './de/profile.json';
import repeats from './de/repeats.json';
import reminders from './de/reminders.json';
import scan from './de/scan.json';
import security from './de/security.json';
import settings from './de/settings.json';
import shareIn from './de/shareIn.json';
import totals from './de/totals.json';
import taxReturn from './de/taxReturn.json';
import ui from './de/ui.json';

export const de = {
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
