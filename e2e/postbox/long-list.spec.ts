import { createUser, openSignedIn } from '../support/accounts';
import { deliverLetter, sendMail } from '../support/incomingMail';
import { getHeading, getRow } from '../support/locators';
import { expect, test } from '../support/test';

test.use({ viewport: { width: 320, height: 568 } });

test('new mail appears in view above older date groups', async ({ page }) => {
  const user = await createUser();
  for (const daysAgo of [120, 80, 40, 2, 1]) {
    await deliverLetter(user, { letter: 'pension', daysAgo });
  }
  await openSignedIn(page, user);
  await expect(getHeading(page, 'Yesterday')).toBeVisible();

  await sendMail({
    to: user.postboxEmail,
    subject: 'Holiday flat',
    text: 'Booked.',
  });

  await expect(getRow(page, 'Holiday flat')).toBeInViewport({ ratio: 1 });
});

test('scrolling loads the documents beyond the first page', async ({
  page,
}) => {
  const user = await createUser();
  await sendMail({
    to: user.postboxEmail,
    subject: 'Oldest letter',
    text: 'First.',
  });
  await sendMail({
    to: user.postboxEmail,
    subject: 'Notes',
    attachments: Array.from({ length: 35 }, (_, index) => ({
      filename: `note-${index}.txt`,
      content: `Note ${index}`,
    })),
  });
  await openSignedIn(page, user);
  await getRow(page, 'note').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    expect(await getRow(page, 'Oldest letter').isVisible()).toBe(true);
  }).toPass({ timeout: 30_000 });
});
