import { readFile } from 'node:fs/promises';
import { openTab } from '../actions/navigation';
import { createUser, openSignedIn } from '../support/accounts';
import { deliverLetter } from '../support/incomingMail';
import {
  getButton,
  getCheckbox,
  getHeading,
  getRow,
  getSheet,
} from '../support/locators';
import { expect, test } from '../support/test';

test('the tax export holds the certificate that was read and an added receipt', async ({
  page,
}) => {
  const user = await createUser();
  await deliverLetter(user, { letter: 'interest_statement' });
  await deliverLetter(user, { letter: 'course', subject: 'Language course' });
  await deliverLetter(user, { letter: 'bike_warranty', subject: 'Warranty' });
  await openSignedIn(page, user);

  await openTab(page, 'Archive');
  await getRow(page, /^Tax return \d{4}, 1 document$/).click();
  await getButton(page, 'Add').last().click();
  await getSheet(page).getByRole('searchbox').fill('language');
  await getCheckbox(page, 'Language course').click();
  await getButton(page, 'Add 1 document').click();
  await expect(getHeading(page, 'Added by you (1)')).toBeVisible();
  await getButton(page, 'Export 2 documents').click();
  const downloadEvent = page.waitForEvent('download');
  await getButton(page, 'Export and share').click();

  const download = await downloadEvent;
  expect(download.suggestedFilename()).toMatch(/Tax-return-\d{4}\.zip$/);
  // A ZIP archive stores its entry names uncompressed.
  const archive = await readFile(await download.path(), 'utf8');
  expect(archive).toMatch(/Zins- und Kapitalausweis \d{4}\.pdf/);
  expect(archive).toContain('Language course.pdf');
  expect(archive).not.toContain('Warranty.pdf');
});
