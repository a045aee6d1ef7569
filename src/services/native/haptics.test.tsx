import { Platform } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';

import { haptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

it.each([
  ['capture', { ios: 'impactMedium', android: 'virtualKey' }],
  ['selection', { ios: 'selection', android: 'clockTick' }],
  ['reorder', { ios: 'impactLight', android: 'contextClick' }],
  ['success', { ios: 'notificationSuccess', android: 'confirm' }],
] as const)('plays %s with the type of the platform', (feedback, types) => {
  haptics.playFeedback(feedback);

  expect(trigger).toHaveBeenLastCalledWith(Platform.select<string>(types));
});
