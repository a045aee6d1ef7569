import {
  createTestServices,
  type TestServices,
} from '../../test/createTestServices';
import { cacheOfflineFile, eraseOfflineFiles } from './offlineFiles';
import type { FilePath } from './types';

let services: TestServices;

/** Resolves to true if the file had to be downloaded. */
async function openFile(path: FilePath, sizeMegabytes = 0) {
  const download = jest.fn(async () => {
    await services.files.writeBytes(path, new Uint8Array());
    return sizeMegabytes * 1024 * 1024;
  });
  await cacheOfflineFile(services, path, download);
  return download.mock.calls.length > 0;
}

beforeEach(() => {
  services = createTestServices();
});

it('downloads a file only once', async () => {
  await openFile('offline/a/1.pdf');

  expect(await openFile('offline/a/1.pdf')).toBe(false);
});

it('downloads a file again after the operating system purged it', async () => {
  await openFile('offline/a/1.pdf');
  await services.files.deletePath('offline');

  expect(await openFile('offline/a/1.pdf')).toBe(true);
});

it('downloads a file again when the index is unreadable', async () => {
  await openFile('offline/a/1.pdf');
  services.keyValueStore.setItem('offlineDocuments', '[{');

  expect(await openFile('offline/a/1.pdf')).toBe(true);
});

it('evicts the least recently opened document above 200 MB', async () => {
  await openFile('offline/a/1.pdf', 80);
  await openFile('offline/a/2.pdf', 80);
  await openFile('offline/a/1.pdf', 80);

  await openFile('offline/a/3.pdf', 80);

  expect(services.files.listPaths('offline')).toEqual([
    'offline/a/1.pdf',
    'offline/a/3.pdf',
  ]);
});

it('keeps at most 300 thumbnails', async () => {
  for (let index = 0; index < 310; index++) {
    await openFile(`offline/a/${index}.webp`);
  }

  expect(services.files.listPaths('offline')).toHaveLength(300);
});

it('never evicts a document for a thumbnail', async () => {
  await openFile('offline/a/1.pdf', 200);

  await openFile('offline/a/1.webp', 1);

  expect(await services.files.hasFile('offline/a/1.pdf')).toBe(true);
});

it('erases the files of one account', async () => {
  await openFile('offline/a/1.pdf');
  await openFile('offline/ab/1.pdf');

  await eraseOfflineFiles(services, 'a');

  expect(services.files.listPaths('offline')).toEqual(['offline/ab/1.pdf']);
});

it.each([
  ['offline/a/1.pdf', false],
  ['temporary/export.zip', false],
  ['uploads/client-1-part-0', true],
] as const)(
  'after a full erase, the existence of %s is %p',
  async (path, expected) => {
    await services.files.writeBytes(path, new Uint8Array());

    await eraseOfflineFiles(services);

    expect(await services.files.hasFile(path)).toBe(expected);
  },
);

it('evicts no thumbnail for a page image', async () => {
  await openFile('offline/a/_documents_1_thumbnail.jpg', 15);

  await openFile('offline/a/_documents_1_pages_1_image.jpg', 15);

  expect(await openFile('offline/a/_documents_1_thumbnail.jpg')).toBe(false);
});
