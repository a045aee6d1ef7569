import { Buffer } from 'buffer';

import type { FilePath } from '../src/services/types';
import { createTestServices, type TestServices } from './createTestServices';
import phone from './fixtures/phone-1.0.0.json';

export const RELEASE_USER_ID = phone.keyValueStore['session.userId'];
export const RELEASE_ACCOUNT_ID = '51d5f419-87f1-4fa2-bb50-d48a7a306b86';

/** Returns a device with what release 1.0.0 stored. server/tests/upgrade/ describes the data. */
export async function restoreReleaseState(): Promise<TestServices> {
  const services = createTestServices();
  for (const [key, value] of Object.entries(phone.secureStore)) {
    await services.secureStore.setItem(key, value);
  }
  for (const [key, value] of Object.entries(phone.keyValueStore)) {
    services.keyValueStore.setItem(key, value);
  }
  for (const [path, content] of Object.entries(phone.files)) {
    await services.files.writeBytes(
      path as FilePath,
      Buffer.from(content, 'base64'),
    );
  }
  return services;
}
