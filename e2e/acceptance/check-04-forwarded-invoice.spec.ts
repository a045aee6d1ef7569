import { openTab } from '../actions/navigation';
import { createUser, openSignedIn } from '../support/accounts';
import { renderLetterPdf, sendMail } from '../support/incomingMail';
import { getRow } from '../support/locators';
import { expect, test } from '../support/test';

test('an e-mailed invoice PDF appears in the postbox and as an open invoice', async ({
  page,
}) => {
  const user = await createUser();
  const pdf = await renderLetterPdf({
    senderName: 'Aarlicht Energie AG',
    amount: '248.65',
  });
  await openSignedIn(page, user);
  await expect(page.getByText('Your postbox is ready')).toBeVisible();

  await sendMail({
    to: user.postboxEmail,
    subject: 'Fwd: Electricity bill',
    attachments: [{ filename: 'bill.pdf', content: pdf }],
  });

  await expect(getRow(page, 'Electricity bill')).toContainText(
    'Invoice · CHF 248.65',
  );
  await openTab(page, 'Invoices');
  await expect(
    page.getByRole('tab', { name: 'Open', selected: true }),
  ).toBeVisible();
  await expect(getRow(page, 'Aarlicht Energie AG')).toContainText('248.65');
});
