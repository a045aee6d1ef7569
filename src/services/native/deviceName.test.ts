import { Platform } from 'react-native';
import { getDeviceName } from './deviceName';

afterEach(() => jest.restoreAllMocks());

it.each([
  ['Google', 'Pixel 8', 'Google Pixel 8'],
  ['samsung', 'SM-S911B', 'Samsung SM-S911B'],
  ['Fairphone', 'Fairphone 6', 'Fairphone 6'],
])('names the Android phone %s %s', (Manufacturer, Model, expectedName) => {
  const constants = { ...Platform.constants, Manufacturer, Model };
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'constants', 'get').mockReturnValue(constants);

  expect(getDeviceName()).toBe(expectedName);
});

it('names an iPhone by its kind', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  expect(getDeviceName()).toBe('iPhone');
});
