import type { Page } from '@playwright/test';
import { setDeviceSwitch } from '../actions/device';
import { dragRow } from '../actions/documents';
import { openTab } from '../actions/navigation';
import {
  addMember,
  createBusinessAccount,
  createUser,
  openSignedIn,
} from '../support/accounts';
import { deliverLetter } from '../support/incomingMail';
import {
  getButton,
  getHeading,
  getRadio,
  getRow,
  getSheet,
} from '../support/locators';
import { expect } from '../support/test';
import {
  closeSheet,
  createUserWithMail,
  LONG_TITLE,
  test,
} from './documentFixtures';

function scrollToSection(page: Page, name: string) {
  return getHeading(page, name).evaluate(heading =>
    heading.scrollIntoView({ block: 'center' }),
  );
}

test('postbox and document', async ({
  page,
  t,
  captureLoaded,
  captureScreen,
  usesExtremeData,
}) => {
  test.slow();
  await openSignedIn(page, await createUserWithMail(usesExtremeData));
  await captureLoaded('postbox-filled');

  await getButton(page, t('postbox.selection.start')).click();
  await page.getByRole('checkbox').first().click();
  await captureLoaded('postbox-selection');
  await getButton(page, t('common.delete')).click();
  await captureLoaded('postbox-delete-sheet');
  await closeSheet(page, t('common.cancel'));
  await getButton(page, t('common.close')).click();

  await getRow(page, usesExtremeData ? LONG_TITLE : 'Stromrechnung').click();
  await scrollToSection(page, t('postbox.detail.details'));
  await captureLoaded('document-invoice');
  await getButton(page, t('common.back')).click();

  await getRow(page, 'Haushaltpolice').click();
  await expect(page.getByText(/^1 \/ \d+$/)).toBeVisible();
  await captureLoaded('document-top');
  await getButton(page, t('postbox.viewer.fullScreen')).click();
  await expect(page.getByText(/^1 \/ \d+$/)).toHaveCount(2);
  await captureLoaded('document-viewer');
  await getButton(page, t('common.close')).click();
  await getButton(page, t('postbox.actions.archive')).click();
  await captureLoaded('document-tag-sheet');
  await closeSheet(page, t('common.close'));
  await getButton(page, t('postbox.actions.more')).click();
  await captureLoaded('document-menu');
  await closeSheet(page, t('postbox.actions.changePartner'));
  await captureLoaded('document-partner-sheet');
  await closeSheet(page, t('common.close'));
  await getButton(page, t('common.edit')).click();
  await getSheet(page).getByRole('textbox').first().fill('Police');
  await closeSheet(page, t('common.close'));
  await captureLoaded('document-discard-sheet');
  await closeSheet(page, t('ui.discard.confirm'));
  await scrollToSection(page, t('postbox.comments.title'));
  await captureLoaded('document-comments');
  await scrollToSection(page, t('postbox.history.title'));
  await captureLoaded('document-history');
  await getButton(page, t('common.back')).click();

  await dragRow(page, 'Haushaltpolice', 130);
  await captureScreen('postbox-swipe');
  await page.mouse.up();
  await getButton(page, t('common.undo')).hover();
  await captureScreen('postbox-undo-toast');

  await setDeviceSwitch(page, 'connectivity', 'offline');
  await page.reload();
  await captureLoaded('postbox-offline');
});

test('forward sheet', async ({ page, t, captureLoaded, usesExtremeData }) => {
  const owner = await createUser({ name: 'Lena Brändli' });
  const business = await createBusinessAccount(owner);
  const recipientName = usesExtremeData
    ? 'Maximiliane von Niederhäusern-Perrenoud'
    : 'Reto Zumbühl';
  for (const name of [recipientName, 'Nadia Caflisch', 'Marco Delmenico']) {
    await addMember(business, await createUser({ name }));
  }
  const { title } = await deliverLetter(business, {
    letter: 'liability_policy',
  });
  await openSignedIn(page, owner, business);

  await getRow(page, title).click();
  await getButton(page, t('postbox.actions.forward')).click();
  await getRadio(page, recipientName).click();
  await captureLoaded('document-forward-member');
  await openTab(page, t('postbox.forward.byEmail'));
  await captureLoaded('document-forward-email');
});
