import { Platform } from 'react-native';

/** Returns a name such as "Google Pixel 8". iOS exposes only the kind of device. */
export function getDeviceName(): string {
  if (Platform.OS !== 'android') {
    return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
  }
  const { Manufacturer: manufacturer, Model: model } = Platform.constants;
  return model.toLowerCase().startsWith(manufacturer.toLowerCase())
    ? model
    : `${manufacturer.charAt(0).toUpperCase()}${manufacturer.slice(1)} ${model}`;
}
