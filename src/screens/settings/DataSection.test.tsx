import { act, screen, waitFor } from '@testing-library/react-native';
import {
  buildAccount,
  buildBusinessAccount,
  buildProfile,
} from '../../../test/factories/accounts';
import { fillFields, pressButton } from '../../../test/formActions';
import { emitSocketEvent } from '../../../test/mockSocket';
import type { AppOptions } from '../../../test/prepareApp';
import { renderComponent } from '../../../test/renderComponent';
import { AccountBanners } from '../../components/accounts/AccountBanners';
import { DataSection } from './DataSection';

const deletionDueAt = '2099-02-08T10:00:00Z';
const ACCOUNT_BANNER = 'This account will be deleted on 08.02.2099';

function renderSection(options?: AppOptions) {
  return renderComponent(
    <>
      <AccountBanners />
      <DataSection />
    </>,
    options,
  );
}

async function confirmDeletion() {
  await pressButton('Request deletion');
  await fillFields({ 'Confirm with your password': 'long password' });
  await pressButton('Confirm deletion');
}

async function requestDeletion(rowName: RegExp) {
  await pressButton(rowName);
  await confirmDeletion();
}

it('shows the deletion date after a request', async () => {
  const { server } = await renderSection();
  server.respond('post', '/account/deletion', buildAccount({ deletionDueAt }));

  await requestDeletion(/Delete my data/);

  expect(await screen.findByText(ACCOUNT_BANNER)).toBeOnTheScreen();
});

it('shows a wrong password on its field', async () => {
  const { server } = await renderSection();
  server.fail('post', '/account/deletion', 422, 'wrong_password', {
    password: 'wrong_password',
  });

  await requestDeletion(/Delete my data/);

  expect(
    await screen.findByText('The password is not correct'),
  ).toBeOnTheScreen();
});

it('can keep the data at the password step', async () => {
  await renderSection();
  await pressButton(/Delete my data/);
  await pressButton('Request deletion');
  await screen.findByText('Confirm deletion');

  await pressButton('Keep my data');

  await waitFor(() =>
    expect(screen.queryByText('Confirm deletion')).toBeNull(),
  );
});

it('states that a remaining balance is refunded', async () => {
  await renderSection({ account: { balanceChf: '50.00' } });

  await pressButton(/Delete my data/);

  expect(await screen.findByText(/balance of CHF\s50.00/)).toBeOnTheScreen();
});

it('explains a deletion that is past its date', async () => {
  await renderSection({ account: { deletionDueAt: '2020-02-08T10:00:00Z' } });

  expect(screen.getByText(/once its payments are settled/)).toBeOnTheScreen();
});

it('removes the banner when the owner cancels', async () => {
  const { server } = await renderSection({ account: { deletionDueAt } });
  server.respond('delete', '/account/deletion', buildAccount());

  await pressButton('Cancel deletion');

  await screen.findByText('Deletion cancelled');
  expect(screen.queryByText(ACCOUNT_BANNER)).toBeNull();
});

it('shows an admin the banner without Cancel', async () => {
  await renderSection({ accounts: [buildBusinessAccount({ deletionDueAt })] });

  expect(screen.getByText(ACCOUNT_BANNER)).toBeOnTheScreen();
  expect(screen.queryByText('Cancel deletion')).toBeNull();
});

it('offers an admin no deletion of the business account', async () => {
  await renderSection({ accounts: [buildBusinessAccount(), buildAccount()] });

  expect(screen.queryByText(/^Delete/)).toBeNull();
});

it('lets an employee without a private account delete the login', async () => {
  const { server } = await renderSection({
    accounts: [buildBusinessAccount()],
  });
  server.respond('post', '/me/deletion', buildProfile({ deletionDueAt }));

  await requestDeletion(/Delete my login/);

  expect(
    await screen.findByText('Your login will be deleted on 08.02.2099'),
  ).toBeOnTheScreen();
});

describe('the login', () => {
  const MEMBER_ACCOUNTS = [buildAccount(), buildBusinessAccount()];
  const COMBINED_BANNER =
    'This account and your login will be deleted on 08.02.2099';

  it('is preselected for deletion with the only account', async () => {
    await renderSection();

    await pressButton(/Delete my data/);

    expect(
      await screen.findByRole('switch', { name: 'Also delete my login' }),
    ).toBeChecked();
  });

  it('is named again beside the password field', async () => {
    await renderSection();

    await pressButton(/Delete my data/);
    await pressButton('Request deletion');

    expect(
      await screen.findByText(/This account and your login will be deleted on/),
    ).toBeOnTheScreen();
  });

  it('can be deleted after a request for only the private account', async () => {
    await renderSection({ account: { deletionDueAt } });

    expect(screen.getByText('Delete my login')).toBeOnTheScreen();
  });

  it('of a business member is named as staying', async () => {
    await renderSection({ accounts: MEMBER_ACCOUNTS });

    await pressButton(/Delete my data/);

    expect(
      await screen.findByText(
        'Your login and your access to Atelier Lindhorn GmbH stay.',
      ),
    ).toBeOnTheScreen();
  });

  it('of a business member can be deleted in the same request', async () => {
    const { server, user } = await renderSection({ accounts: MEMBER_ACCOUNTS });
    await pressButton(/Delete my data/);
    server.respond(
      'post',
      '/account/deletion',
      buildAccount({ deletionDueAt }),
    );
    server.respond('get', '/me', buildProfile({ deletionDueAt }));

    await user.press(await screen.findByRole('switch'));
    await confirmDeletion();

    await screen.findByText(COMBINED_BANNER);
    expect(server.getRequests('post', '/account/deletion')[0].body).toEqual({
      password: 'long password',
      includesLogin: true,
    });
  });

  it('of a business owner cannot be deleted with the private account', async () => {
    await renderSection({
      accounts: [buildAccount(), buildBusinessAccount({ role: 'owner' })],
    });

    await pressButton(/Delete my data/);

    await screen.findByText(/Your login stays, because you are the owner/);
    expect(screen.queryByRole('switch')).toBeNull();
  });

  it("loses its banner when the account's deletion is cancelled", async () => {
    const { server } = await renderSection({
      account: { deletionDueAt },
      profile: { deletionDueAt },
    });
    await screen.findByText(COMBINED_BANNER);
    server.respond('delete', '/account/deletion', buildAccount());
    server.respond('get', '/me', buildProfile());

    await pressButton('Cancel deletion');

    await screen.findByText('Deletion cancelled');
    expect(screen.queryByText(/will be deleted/)).toBeNull();
  });

  it('loses its banner when another phone cancels the deletion', async () => {
    const { server } = await renderSection({ profile: { deletionDueAt } });
    await screen.findByText(/Your login will be deleted/);
    server.respond('get', '/me', buildProfile());

    await act(async () => emitSocketEvent('profile_changed'));

    await waitFor(() =>
      expect(screen.queryByText(/will be deleted/)).toBeNull(),
    );
  });
});
