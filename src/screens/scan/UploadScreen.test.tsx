import { screen, waitFor, within } from '@testing-library/react-native';

import { createTestServices } from '../../../test/createTestServices';
import {
  acceptUploads,
  createPickedFile,
  getUploadRequests,
} from '../../../test/factories/uploads';
import { pressButton } from '../../../test/formActions';
import { renderApp, type RenderAppOptions } from '../../../test/renderApp';

const ZIP_SIGNATURE = Uint8Array.of(0x50, 0x4b, 3, 4);

async function pickFiles(
  sizesByName: Record<string, number>,
  unreadableFileNames: string[] = [],
  options: RenderAppOptions = {},
) {
  const services = createTestServices();
  const files = await Promise.all(
    Object.entries(sizesByName).map(([fileName, sizeBytes]) =>
      createPickedFile(services, fileName, sizeBytes),
    ),
  );
  await services.files.writeBytes('temporary/Receipts.zip', ZIP_SIGNATURE);
  services.pickers.pickFiles.mockResolvedValueOnce({
    files,
    unreadableFileNames,
  });
  return renderApp({
    ...options,
    services,
    route: ['Upload', { picker: 'files' }],
  });
}

it("shows each file's type and size", async () => {
  await pickFiles({ 'Salary.pdf': 1_258_291 });

  expect(await screen.findByText('PDF · 1.2 MB')).toBeOnTheScreen();
});

it.each([
  ['Plan.tiff', 'Larger than 50 MB'],
  ['Receipts.zip', 'This file type is not supported'],
  ['Cloud.pdf', 'Could not be read. Download it to this phone first.'],
])('refuses %s by name', async (fileName, expectedReason) => {
  await pickFiles({ 'Plan.tiff': 76_000_000, 'Receipts.zip': 1000 }, [
    'Cloud.pdf',
  ]);

  expect(
    within(await screen.findByLabelText(fileName)).getByText(expectedReason),
  ).toBeOnTheScreen();
});

it('uploads the accepted files unchanged, and no refused one', async () => {
  const { server } = await pickFiles({
    'Zürich 1.pdf': 1000,
    'Receipts.zip': 1000,
    'Dentist.jpg': 1000,
  });
  acceptUploads(server);

  await pressButton('Save 2 files');

  await waitFor(() =>
    expect(getUploadRequests(server)).toMatchObject([
      { source: 'upload', fileName: 'Zürich 1.pdf' },
      {
        source: 'upload',
        fileName: 'Dentist.jpg',
        file: btoa('content of Dentist.jpg'),
      },
    ]),
  );
});

it('deletes the copies of the other files when one cannot be saved', async () => {
  const { services } = await pickFiles({
    'Salary.pdf': 1000,
    'Dentist.jpg': 1000,
  });
  const { copyFile } = services.files;
  jest
    .spyOn(services.files, 'copyFile')
    .mockImplementationOnce(copyFile)
    .mockRejectedValueOnce(new Error('No space left on device'));

  await pressButton('Save 2 files');

  expect(await screen.findByText(/Saving failed/)).toBeOnTheScreen();
  expect(services.files.listPaths('uploads')).toEqual([]);
});

it('adds further files to the selection', async () => {
  const { services } = await pickFiles({ 'Salary.pdf': 1000 });
  services.pickers.pickFiles.mockResolvedValueOnce({
    files: [await createPickedFile(services, 'Notes.txt')],
    unreadableFileNames: [],
  });

  await pressButton('Choose more files');

  expect(
    await screen.findByRole('button', { name: 'Save 2 files' }),
  ).toBeEnabled();
});

it('disables Save when the only file is removed', async () => {
  await pickFiles({ 'Salary.pdf': 1000 });

  await pressButton('Remove Salary.pdf');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('returns to the Postbox when the picker is cancelled', async () => {
  await pickFiles({});

  expect(
    await screen.findByRole('heading', { name: 'Postbox' }),
  ).toBeOnTheScreen();
});

it('asks before leaving with unsaved files', async () => {
  await pickFiles({ 'Salary.pdf': 1000 });
  await screen.findByText('Salary.pdf');

  await pressButton('Back');

  expect(
    await screen.findByRole('heading', { name: 'Discard your selection?' }),
  ).toBeOnTheScreen();
});

it('shows how many files exceed the starter allowance', async () => {
  await pickFiles({ 'A.pdf': 1, 'B.pdf': 1, 'C.pdf': 1 }, [], {
    account: { plan: 'starter', starterUploadsUsed: 24 },
  });

  expect(
    await screen.findByText(/^2 files exceed the Starter allowance/),
  ).toBeOnTheScreen();
});
