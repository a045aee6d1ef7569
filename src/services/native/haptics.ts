import { Platform } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';

import type { Haptics } from '../types';

const IOS_TYPES = {
  capture: 'impactMedium',
  selection: 'selection',
  reorder: 'impactLight',
  success: 'notificationSuccess',
} as const;

/** These use `performHapticFeedback`, which obeys the touch feedback setting. The iOS types do not. */
const ANDROID_TYPES = {
  capture: 'virtualKey',
  selection: 'clockTick',
  reorder: 'contextClick',
  success: 'confirm',
} as const;

export const haptics: Haptics = {
  playFeedback: feedback =>
    trigger((Platform.OS === 'android' ? ANDROID_TYPES : IOS_TYPES)[feedback]),
};
