import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import { renderComponent } from '../../../test/renderComponent';
import { AppText } from './AppText';
import { DateField } from './DateField';

function DateFieldHarness({ initialValue = '' }) {
  const [value, setValue] = useState(initialValue);
  return (
    <>
      <DateField label="Due date" value={value} onChange={setValue} />
      <AppText testID="value">{value}</AppText>
    </>
  );
}

it('shows an ISO date in Swiss notation', async () => {
  await renderComponent(<DateFieldHarness initialValue="2027-01-22" />);

  expect(await screen.findByLabelText('Due date')).toHaveDisplayValue(
    '22.01.2027',
  );
});

it('reports a typed date as an ISO date', async () => {
  const { user } = await renderComponent(<DateFieldHarness />);

  await user.type(await screen.findByLabelText('Due date'), '1.2.2027');

  expect(screen.getByTestId('value')).toHaveTextContent('2027-02-01');
});

it('reformats the typed date on blur', async () => {
  const { user } = await renderComponent(<DateFieldHarness />);

  await user.type(await screen.findByLabelText('Due date'), '1.2.27');

  expect(screen.getByLabelText('Due date')).toHaveDisplayValue('01.02.2027');
});

it('reports the typed text when it is not a valid date', async () => {
  const { user } = await renderComponent(<DateFieldHarness />);

  await user.type(await screen.findByLabelText('Due date'), '31.02.2027');

  expect(screen.getByTestId('value')).toHaveTextContent('31.02.2027');
});
