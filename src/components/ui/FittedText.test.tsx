import { render, screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';

import { FittedText } from './FittedText';

it('has a fixed line height only on Android', () => {
  render(<FittedText variant="display">CHF 80.00</FittedText>);

  const { lineHeight } = StyleSheet.flatten(
    screen.getByText('CHF 80.00').props.style,
  );

  expect(lineHeight).toBe(Platform.select({ ios: undefined, android: 38 }));
});
