import { act, render, screen } from '@testing-library/react-native';

import { PdfView } from './PdfView';

jest.mock('react-native-blob-util', () => ({ fs: { dirs: {} } }));
jest.mock('react-native-pdf/fabric/RNPDFPdfNativeComponent', () => ({
  __esModule: true,
  default: 'RNPDFPdfView',
}));

/** Sends `message` as the native view does, through the library's own parser. */
async function emitNativeMessage(message: string) {
  const handlers = {
    onLoad: jest.fn(),
    onPageChange: jest.fn(),
    onLinkPress: jest.fn(),
    onError: jest.fn(),
  };
  render(<PdfView uri="file:///bill.pdf" layout="zoomable" {...handlers} />);
  await act(async () => {});
  const nativeView = screen.root.find(
    node => String(node.type) === 'RNPDFPdfView',
  );
  act(() => nativeView.props.onChange({ nativeEvent: { message } }));
  return handlers;
}

it('reports the page count', async () => {
  const { onLoad } = await emitNativeMessage('loadComplete|3|595|842|[]');

  expect(onLoad).toHaveBeenCalledWith(3);
});

it('reports the current page', async () => {
  const { onPageChange } = await emitNativeMessage('pageChanged|2|3');

  expect(onPageChange).toHaveBeenCalledWith(2);
});

it('reports a pressed link', async () => {
  const { onLinkPress } = await emitNativeMessage(
    'linkPressed|https://shop.example/a',
  );

  expect(onLinkPress).toHaveBeenCalledWith('https://shop.example/a');
});

it('reports an unreadable file', async () => {
  const { onError } = await emitNativeMessage(
    'error|Password required or incorrect password.',
  );

  expect(onError).toHaveBeenCalledTimes(1);
});
