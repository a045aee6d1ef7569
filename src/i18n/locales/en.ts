import accountActions from './en/accountActions.json';
import accounts from './en/accounts.json';
import appLock from './en/appLock.json';
import archive from './en/archive.json';
import auth from './en/auth.json';
import banking from './en/banking.json';
import bills from './en/bills.json';
import bookkeeping from './en/bookkeeping.json';
import business from './en/business.json';
import collaboration from './en/collaboration.json';
import common from './en/common.json';
import controls from './en/controls.json';
import details from './en/details.json';
import errors from './en/errors.json';
import ebanking from './en/ebanking.json';
import invoices from './en/invoices.json';
import legal from './en/legal.json';
import newPayment from './en/newPayment.json';
import editPages from './en/editPages.json';
import notifications from './en/notifications.json';
import partners from './en/partners.json';
import paySeveral from './en/paySeveral.json';
import postbox from './en/postbox.json';
import postboxAddress from './en/postboxAddress.json';
import profile from './en/profile.json';
import repeats from './en/repeats.json';
import reminders from './en/reminders.json';
import scan from './en/scan.json';
import security from './en/security.json';
import settings from './en/settings.json';
import shareIn from './en/shareIn.json';
import totals from './en/totals.json';
import taxReturn from './en/taxReturn.json';
import ui from './en/ui.json';

export const en = {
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
