import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/formActions';
import { mockHardwareBack } from '../../../test/hardwareBack';
import { renderComponent } from '../../../test/renderComponent';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useSheetDiscardGuard } from '../../hooks/useSheetDiscardGuard';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

interface ContentProps {
  isDirty: boolean;
}

function Content({ isDirty }: ContentProps) {
  useSheetDiscardGuard(isDirty);
  return <AppText>Sheet content</AppText>;
}

interface ExampleProps {
  isDirty: boolean;
}

function Example({ isDirty }: ExampleProps) {
  const sheet = useDisclosure();
  return (
    <>
      <Button label="Open" onPress={sheet.open} />
      {sheet.isOpen && (
        <BottomSheet onClose={sheet.close} title="Example">
          <Content isDirty={isDirty} />
        </BottomSheet>
      )}
    </>
  );
}

async function openSheet({ isDirty = false } = {}) {
  await renderComponent(<Example isDirty={isDirty} />);
  await pressButton('Open');
}

afterEach(() => jest.restoreAllMocks());

it('hides the screen behind it from screen readers', async () => {
  await openSheet();

  expect(screen.getByText('Sheet content')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

it('closes with its close button', async () => {
  await openSheet();

  await pressButton('Close');

  expect(screen.queryByText('Sheet content')).toBeNull();
});

it('closes with the Android back button', async () => {
  const pressBack = mockHardwareBack();
  await openSheet();

  await pressBack();

  expect(screen.queryByText('Sheet content')).toBeNull();
});

it('stays open when the user keeps unsaved changes', async () => {
  await openSheet({ isDirty: true });

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByText('Sheet content')).toBeOnTheScreen();
});

it('closes when the user discards unsaved changes', async () => {
  await openSheet({ isDirty: true });

  await pressButton('Close');
  await pressButton('Discard');

  expect(screen.getByRole('button', { name: 'Open' })).toBeOnTheScreen();
});
