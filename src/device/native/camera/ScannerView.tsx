import type { CodeScannerProps } from '../../camera';
import { useQrCodeOutput } from './useQrCodeOutput';
import { Viewfinder } from './Viewfinder';

export function ScannerView(props: CodeScannerProps) {
  const qrCodeOutput = useQrCodeOutput(props);
  return <Viewfinder {...props} output={qrCodeOutput} />;
}
