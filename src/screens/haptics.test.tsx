import { act, screen } from '@testing-library/react-native';

import { createDocumentServer } from '../../test/documentServer';
import { buildDocument } from '../../test/factories/documents';
import { pressButton } from '../../test/formActions';
import {
  openPaymentConfirmation,
  PAYMENTS_PATH,
} from '../../test/openPaymentConfirmation';
import { renderApp } from '../../test/renderApp';
import { renderPaymentReview } from '../../test/renderPaymentReview';

it('plays for a captured page', async () => {
  const { services } = await renderApp({ route: ['Scan'] });

  await pressButton('Capture page');

  await screen.findByRole('heading', { name: 'Page 2' });
  expect(services.haptics.playFeedback.mock.calls).toEqual([['capture']]);
});

it('plays when a dragged page changes its position', async () => {
  const { services } = await renderApp({ route: ['Scan'] });
  await pressButton('Capture page');
  await pressButton('Review');

  act(() =>
    screen
      .UNSAFE_getByProps({ showDropIndicator: true, columns: 2 })
      .props.onOrderChange(),
  );

  expect(services.haptics.playFeedback).toHaveBeenLastCalledWith('reorder');
});

it('plays for a selected document', async () => {
  const { services, user } = await renderApp({
    server: createDocumentServer({
      documents: [buildDocument({ title: 'Lease' })],
    }),
  });

  await user.longPress(await screen.findByRole('button', { name: /Lease/ }));

  expect(services.haptics.playFeedback.mock.calls).toEqual([['selection']]);
});

it('plays for a scheduled payment', async () => {
  const { services } = await openPaymentConfirmation();

  await pressButton('Confirm and pay');

  await screen.findByText('Payment scheduled');
  expect(services.haptics.playFeedback.mock.calls).toEqual([['success']]);
});

it('does not play for a payment with an unknown outcome', async () => {
  const { server, services } = await openPaymentConfirmation();
  server.timeOut('post', PAYMENTS_PATH);

  await pressButton('Confirm and pay');

  await screen.findByText(/^We got no confirmation, but/);
  expect(services.haptics.playFeedback).not.toHaveBeenCalled();
});

it('plays once for several scheduled payments', async () => {
  const { services } = await renderPaymentReview();

  await pressButton('Confirm and pay');

  await screen.findByText('2 payments scheduled');
  expect(services.haptics.playFeedback.mock.calls).toEqual([['success']]);
});
