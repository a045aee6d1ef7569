import { renderHook } from '@testing-library/react-native';
import { useClientId } from './useClientId';

it('keeps the id after a failure, also over renders', async () => {
  const { result, rerender } = renderHook(useClientId);
  const sendRequest = jest.fn().mockRejectedValueOnce(new Error('Timeout'));
  await expect(result.current(sendRequest)).rejects.toThrow('Timeout');
  rerender(undefined);

  await result.current(sendRequest);

  expect(sendRequest.mock.calls[1]).toEqual(sendRequest.mock.calls[0]);
});

it('creates a new id after a success', async () => {
  const { result } = renderHook(useClientId);

  const firstId = await result.current(async clientId => clientId);
  const secondId = await result.current(async clientId => clientId);

  expect(secondId).not.toBe(firstId);
});
