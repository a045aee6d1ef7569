import accountErrors from './en/accountErrors.json';
import accounts from './en/accounts.json';
import archive from './en/archive.json';
import auth from './en/auth.json';
import banking from './en/banking.json';
import business from './en/business.json';
import common from './en/common.json';
import controls from './en/controls.json';
import documentErrors from './en/documentErrors.json';
import invoices from './en/invoices.json';
import partners from './en/partners.json';
import paymentErrors from './en/paymentErrors.json';
import postbox from './en/postbox.json';
import scan from './en/scan.json';
import settings from './en/settings.json';
import ui from './en/ui.json';
import uploadErrors from './en/uploadErrors.json';
import { mergeErrorTexts } from './mergeErrorTexts';

export const en = {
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
