import accountErrors from './fr/accountErrors.json';
import accounts from './fr/accounts.json';
import archive from './fr/archive.json';
import auth from './fr/auth.json';
import banking from './fr/banking.json';
import business from './fr/business.json';
import common from './fr/common.json';
import controls from './fr/controls.json';
import documentErrors from './fr/documentErrors.json';
import invoices from './fr/invoices.json';
import partners from './fr/partners.json';
import paymentErrors from './fr/paymentErrors.json';
import postbox from './fr/postbox.json';
import scan from './fr/scan.json';
import settings from './fr/settings.json';
import ui from './fr/ui.json';
import uploadErrors from './fr/uploadErrors.json';
import { mergeErrorTexts } from './mergeErrorTexts';

export const fr = {
  accounts,
  archive,
  auth,
  banking,
  business,
  common,
  controls,
  invoices,
  partners,
  postbox,
  scan,
  settings,
  ui,
  errors: mergeErrorTexts(
    accountErrors,
    documentErrors,
    paymentErrors,
    uploadErrors,
  ),
};
