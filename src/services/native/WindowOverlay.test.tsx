import { render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';

import { WindowOverlay } from './WindowOverlay';

it('uses the overlay of react-native-screens on iOS only', () => {
  render(
    <WindowOverlay>
      <Text>Locked</Text>
    </WindowOverlay>,
  );

  expect(screen.root.type).toBe(
    Platform.OS === 'ios' ? 'RNSFullWindowOverlay' : 'Text',
  );
});
