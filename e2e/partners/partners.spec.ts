import type { Page } from '@playwright/test';
import { chooseDocumentMenuItem } from '../actions/documents';
import { openTab } from '../actions/navigation';
import { createUser, openSignedIn, type TestUser } from '../support/accounts';
import { deliverLetter, sendMail } from '../support/incomingMail';
import {
  getButton,
  getField,
  getHeading,
  getRow,
  getSheet,
} from '../support/locators';
import { expect, test } from '../support/test';

let user: TestUser;

async function openPartners(page: Page) {
  await openTab(page, 'Settings');
  await getRow(page, 'Partners').click();
}

async function savePartner(page: Page, fields: Record<string, string>) {
  for (const [name, value] of Object.entries(fields)) {
    await getField(getSheet(page), name).fill(value);
  }
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Partner saved');
}

test.beforeEach(async ({ page }) => {
  user = await createUser();
  await deliverLetter(user, {
    senderName: 'Aarlicht Energie AG',
    subject: 'Electricity bill',
  });
  await openSignedIn(page, user);
});

test('a new creditor becomes a partner with the bill linked', async ({
  page,
}) => {
  await openPartners(page);
  await getRow(page, 'Aarlicht Energie AG').click();

  await expect(getRow(page, 'Electricity bill')).toContainText('Open');
});

test('mail from the address of an added partner is linked to them', async ({
  page,
}) => {
  await openPartners(page);
  await getButton(page, 'Add partner').click();
  await savePartner(page, {
    Name: 'Flurina Cadalbert',
    'E-mail (optional)': 'Flurina@cadalbert.example',
  });
  await getRow(page, 'Flurina Cadalbert').click();

  await sendMail({
    from: 'flurina@cadalbert.example',
    to: user.postboxEmail,
    subject: 'Holiday flat',
    text: 'Booked.',
  });

  await expect(getRow(page, 'Holiday flat')).toContainText('In postbox');
});

test('renaming a partner changes the sender of their documents', async ({
  page,
}) => {
  await getRow(page, 'Electricity bill').click();
  await getButton(page, 'Sender, Aarlicht Energie AG').click();
  await getButton(page, 'Edit partner').click();
  await savePartner(page, { Name: 'Aarlicht Netze AG' });
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Sender, Aarlicht Netze AG')).toBeVisible();
});

test('a document is linked to a partner that is created in place', async ({
  page,
}) => {
  await getRow(page, 'Electricity bill').click();
  await chooseDocumentMenuItem(page, 'Change partner');
  await getButton(page, 'Add partner').click();
  await savePartner(page, { Name: 'Gian Perrottet' });

  await getButton(page, 'Sender, Gian Perrottet').click();

  await expect(getHeading(page, 'Linked documents (1)')).toBeVisible();
});

test('deleting a partner keeps their documents', async ({ page }) => {
  await openPartners(page);
  await getRow(page, 'Aarlicht Energie AG').click();
  await getButton(page, 'Delete partner').click();
  await getButton(getSheet(page), 'Delete partner').click();
  await expect(page.getByText('No partners yet')).toBeVisible();

  await page.reload();

  await expect(getRow(page, 'Electricity bill')).toBeVisible();
});
