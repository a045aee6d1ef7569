import { swipeRow } from '../actions/documents';
import { moveRemindersToToday } from '../actions/pages';
import { createUser, openSignedIn } from '../support/accounts';
import { deliverLetter } from '../support/incomingMail';
import {
  getButton,
  getField,
  getRadio,
  getRow,
  getSheet,
} from '../support/locators';
import { waitForMail } from '../support/outgoingMail';
import { expect, test } from '../support/test';

test('a reminder that comes due returns an archived letter, unread', async ({
  page,
}) => {
  const user = await createUser();
  const { title } = await deliverLetter(user, { letter: 'residence_form' });
  await openSignedIn(page, user);
  await getRow(page, title).click();
  await getRow(page, 'The deadline is').click();
  await expect(getRadio(page, 'A week before the deadline')).toBeChecked();
  await getField(page, 'Note (optional)').fill('Sign the form');
  await getButton(page, /^Remind me on/).click();
  await expect(getSheet(page)).toBeHidden();
  await getButton(page, 'Back').click();
  const archiving = page.waitForResponse(
    response => response.request().method() === 'PATCH',
  );
  await swipeRow(page, title, 'right');
  await archiving;

  await moveRemindersToToday(user);

  await expect(getRow(page, /^Unread.*Sign the form/)).toBeVisible();
  await waitForMail(
    user.email,
    mail => mail.subject === 'Your reminder is due',
  );
});
