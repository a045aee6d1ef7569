import { useMutation } from '@tanstack/react-query';
import { act, screen, within } from '@testing-library/react-native';

import { pressButton } from '../../../test/formActions';
import { renderComponent } from '../../../test/renderComponent';
import { ApiError } from '../../api/ApiError';
import { useDisclosure } from '../../hooks/useDisclosure';
import { Button } from './Button';
import { MutationSheet } from './MutationSheet';

const REFUSAL = new ApiError('tag_not_found', 404);
const REFUSAL_TEXT = 'This tag no longer exists.';

let rejectRequest: (error: ApiError) => void;
let unmountSheet: () => void;

function Example() {
  const sheet = useDisclosure();
  const mutation = useMutation({
    mutationFn: () =>
      new Promise((_, reject) => {
        rejectRequest = reject;
      }),
  });
  unmountSheet = sheet.close;

  return (
    <>
      <Button label="Open" onPress={sheet.open} />
      {sheet.isOpen && (
        <MutationSheet
          onClose={sheet.close}
          title="Delete it?"
          confirmLabel="Delete"
          mutation={mutation}
          successMessage="Deleted"
        />
      )}
    </>
  );
}

async function failRequest(error: ApiError) {
  await act(async () => rejectRequest(error));
}

beforeEach(async () => {
  await renderComponent(<Example />);
  await pressButton('Open');
  await pressButton('Delete');
});

it('stays open and shows a failure', async () => {
  await failRequest(REFUSAL);

  const sheet = within(screen.getByLabelText('Delete it?'));
  expect(sheet.getByText(REFUSAL_TEXT)).toBeOnTheScreen();
});

it('shows a failure that occurs after it was closed', async () => {
  await pressButton('Cancel');

  await failRequest(REFUSAL);

  expect(screen.getByText(REFUSAL_TEXT)).toBeOnTheScreen();
});

it('does not repeat a failure that the user has dismissed', async () => {
  await failRequest(REFUSAL);

  await pressButton('Cancel');

  expect(screen.queryByRole('alert')).toBeNull();
});

it('keeps a refusal visible when refreshed data unmounts it', async () => {
  await failRequest(REFUSAL);

  act(() => unmountSheet());

  expect(screen.getByText(REFUSAL_TEXT)).toBeOnTheScreen();
});

it('drops a timeout when refreshed data unmounts it', async () => {
  await failRequest(new ApiError('timeout'));

  act(() => unmountSheet());

  expect(screen.queryByRole('alert')).toBeNull();
});
