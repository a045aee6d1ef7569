import { screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { Dimensions } from 'react-native';

import { pressButton } from '../../../test/formActions';
import { renderComponent } from '../../../test/renderComponent';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { SheetFooter } from './SheetFooter';

function Content() {
  const [pressCount, setPressCount] = useState(0);
  return (
    <SheetFooter>
      <Button
        label={`Pressed ${pressCount}`}
        onPress={() => setPressCount(pressCount + 1)}
      />
    </SheetFooter>
  );
}

async function renderSheet({ fontScale }: { fontScale: number }) {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } });
  await renderComponent(
    <BottomSheet onClose={jest.fn()} title="Example">
      <Content />
    </BottomSheet>,
  );
}

it('pins its children outside the scroll view', async () => {
  await renderSheet({ fontScale: 1 });

  const footer = within(screen.getByTestId('pinned-sheet-footer'));
  expect(footer.getByText('Pressed 0')).toBeOnTheScreen();
});

it('updates pinned children when the state of the content changes', async () => {
  await renderSheet({ fontScale: 1 });

  await pressButton('Pressed 0');

  expect(screen.getByText('Pressed 1')).toBeOnTheScreen();
});

it('scrolls with the content at a large font scale', async () => {
  await renderSheet({ fontScale: 2 });

  expect(screen.getByText('Pressed 0')).toBeOnTheScreen();
  expect(screen.getByTestId('pinned-sheet-footer')).toBeEmptyElement();
});
