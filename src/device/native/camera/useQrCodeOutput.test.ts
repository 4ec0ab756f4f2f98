import { renderHook } from '@testing-library/react-native';
import { useObjectOutput } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

import { useQrCodeOutput as useIosOutput } from './useQrCodeOutput';
import { useQrCodeOutput as useAndroidOutput } from './useQrCodeOutput.android';

jest.mock('react-native-vision-camera', () => ({
  isScannedCode: (object) => 'value' in object,
  useObjectOutput: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

describe.each([
  {
    platform: 'iOS',
    useOutput: useIosOutput,
    getFormats: () => useObjectOutput.mock.lastCall[0].types,
    emitFrame: (contents) =>
      useObjectOutput.mock.lastCall[0].onObjectsScanned(contents.map((value) => ({ value }))),
  },
  {
    platform: 'Android',
    useOutput: useAndroidOutput,
    getFormats: () => useBarcodeScannerOutput.mock.lastCall[0].barcodeFormats,
    emitFrame: (contents) =>
      useBarcodeScannerOutput.mock.lastCall[0].onBarcodeScanned(
        contents.map((rawValue) => ({ rawValue })),
      ),
  },
])('$platform', ({ useOutput, getFormats, emitFrame }) => {
  test("reports a code's content", () => {
    const onCodeScanned = jest.fn();
    renderHook(() => useOutput({ onCodeScanned }));

    emitFrame(['cp:facility:code']);

    expect(onCodeScanned).toHaveBeenCalledWith('cp:facility:code');
  });

  test('ignores frames without a readable code', () => {
    const onCodeScanned = jest.fn();
    renderHook(() => useOutput({ onCodeScanned }));

    emitFrame([]);
    emitFrame([undefined]);

    expect(onCodeScanned).not.toHaveBeenCalled();
  });

  test('passes the same format array on every render', () => {
    const { rerender } = renderHook(() => useOutput({ onCodeScanned: jest.fn() }));
    const initialFormats = getFormats();

    rerender();

    expect(getFormats()).toBe(initialFormats);
  });
});
