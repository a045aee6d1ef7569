import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../../test/renderComponent';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';

/** Jest runs no gestures, so this shows the setting that the library's pan handler reads. */
function KeyboardSetting() {
  const { enableBlurKeyboardOnGesture } = useBottomSheetInternal();
  return <AppText>{`Closes keyboard: ${enableBlurKeyboardOnGesture}`}</AppText>;
}

it('keeps the keyboard open when a scroll gesture starts', async () => {
  await renderComponent(
    <BottomSheet title="Example" onClose={jest.fn()}>
      <KeyboardSetting />
    </BottomSheet>,
  );

  expect(await screen.findByText('Closes keyboard: false')).toBeOnTheScreen();
});
