import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Linking } from 'react-native';

import type { PdfViewHandle, PdfViewProps } from '@/types/document-adapters';

import { NativePdfView } from '../pdf-view';

const mockSetPage = jest.fn();

jest.mock('react-native-pdf', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return function MockPdf({ ref, ...props }: { ref: unknown }) {
    useImperativeHandle(ref, () => ({ setPage: mockSetPage }));
    return <View testID="pdf" {...props} />;
  };
});

const handleRef = createRef<PdfViewHandle>();
const PROPS: PdfViewProps = {
  ref: handleRef,
  uri: 'file:///documents/rulebook.pdf',
  initialPageNumber: 7,
  onLoad: jest.fn(),
  onPageChange: jest.fn(),
  onError: jest.fn(),
};

function emitEvent(name: string, ...values: unknown[]): void {
  fireEvent(screen.getByTestId('pdf'), name, ...values);
}

beforeEach(() => {
  jest.clearAllMocks();
  render(<NativePdfView {...PROPS} />);
});

it('opens the local file with certificate checks on', () => {
  expect(screen.getByTestId('pdf').props).toMatchObject({
    source: { uri: 'file:///documents/rulebook.pdf' },
    trustAllCerts: false,
  });
});

it('goes to the initial page after loading', () => {
  emitEvent('loadComplete', 24);
  expect(mockSetPage.mock.calls).toEqual([[7]]);
});

it('limits the initial page to the page count', () => {
  emitEvent('loadComplete', 5);
  expect(mockSetPage.mock.calls).toEqual([[5]]);
});

it('defers goToPage until the file has loaded', () => {
  handleRef.current?.goToPage(12);
  emitEvent('loadComplete', 24);
  expect(mockSetPage.mock.calls).toEqual([[12]]);
});

it('keeps the current page when Android loads the file again', () => {
  emitEvent('loadComplete', 24);
  handleRef.current?.goToPage(12);
  emitEvent('loadComplete', 24);
  expect(mockSetPage.mock.calls).toEqual([[7], [12]]);
});

it('does not pass a later initialPageNumber to the native view', () => {
  screen.rerender(<NativePdfView {...PROPS} initialPageNumber={8} />);
  expect(screen.getByTestId('pdf').props.page).toBe(7);
});

it('reports the page count of each file', () => {
  emitEvent('loadComplete', 24);
  screen.rerender(<NativePdfView {...PROPS} uri="file:///documents/patterns.pdf" />);
  emitEvent('loadComplete', 9);
  expect(jest.mocked(PROPS.onLoad).mock.calls).toEqual([[24], [9]]);
});

it('reports a page change', () => {
  emitEvent('pageChanged', 3, 24);
  expect(PROPS.onPageChange).toHaveBeenCalledWith(3);
});

it('reports a corrupt file', () => {
  const error = new Error('File not in PDF format or corrupted');
  emitEvent('error', error);
  expect(PROPS.onError).toHaveBeenCalledWith(error);
});

it('opens web links and no other scheme', () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  emitEvent('pressLink', 'https://example.org/rules');
  emitEvent('pressLink', 'file:///documents/other.pdf');
  expect(openUrl.mock.calls).toEqual([['https://example.org/rules']]);
});
