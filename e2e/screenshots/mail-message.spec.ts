import { createUser, openSignedIn } from '../support/accounts';
import { deliverLetter, sendMail } from '../support/incomingMail';
import { getButton, getHeading, getRow } from '../support/locators';
import { test } from './documentFixtures';

const FORWARD_HTML = `<p>---------- Forwarded message ---------<br>
From: Aarlicht Energie AG &lt;rechnung@aarlicht-energie.example&gt;</p>
<p>Ihre Rechnung liegt im
<a href="https://kundenportal.aarlicht-energie.example/rechnungen">Kundenportal</a> bereit.</p>`;

test('e-mail message with a quoted sender and a link', async ({
  page,
  captureLoaded,
}) => {
  const user = await createUser();
  await sendMail({
    to: user.postboxEmail,
    from: 'aarlicht.inkasso.abteilung@quickmail.example',
    subject: 'Fwd: Stromrechnung',
    html: FORWARD_HTML,
  });
  await openSignedIn(page, user);
  const link = page.getByRole('link', { name: 'Kundenportal' });

  await getRow(page, 'Stromrechnung').click();
  await captureLoaded('document-forwarded');
  await link.scrollIntoViewIfNeeded();
  await captureLoaded('document-mail-quoted-sender');
  await link.click();
  await captureLoaded('document-mail-link');
});

test('attached e-mail message with a cover note', async ({
  page,
  t,
  captureLoaded,
}) => {
  const user = await createUser();
  await sendMail({
    to: user.postboxEmail,
    from: 'lena@office.example',
    subject: 'Unterlagen',
    text: 'Bitte bis Freitag prüfen.',
    attachments: ['Termin', 'Befund'].map(subject => ({
      filename: `${subject}.eml`,
      content: `From: praxis@linde.example\nSubject: ${subject}\n\nGuten Tag`,
    })),
  });
  await openSignedIn(page, user);

  await getRow(page, 'Termin').click();
  await page.getByText(t('postbox.mail.coverNote')).scrollIntoViewIfNeeded();
  await captureLoaded('document-mail-cover-note');
  await getButton(page, t('postbox.actions.more')).click();
  await getRow(page, t('postboxAddress.blocking.action')).click();
  await captureLoaded('document-block-forwarder');
});

test('e-mail message with a verified sender', async ({
  page,
  t,
  captureLoaded,
}) => {
  const user = await createUser();
  const { title } = await deliverLetter(user, { isSigned: true });
  await openSignedIn(page, user);

  await getRow(page, title).click();
  await getHeading(page, t('postbox.comments.title')).scrollIntoViewIfNeeded();
  await captureLoaded('document-mail-verified');
});
