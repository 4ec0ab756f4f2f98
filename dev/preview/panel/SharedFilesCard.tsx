import type { FakeDevice } from '../../fakes';
import type { SharedItem } from '../../fakes/shareSheet';
import { useObservable } from '../useObservable';
import { Card } from './controls';

/** The fake PDF is the HTML it was made from, so the browser's print dialog makes the real one. */
function printDocument({ text }: SharedItem) {
  const url = URL.createObjectURL(new Blob([text], { type: 'text/html;charset=utf-8' }));
  const printWindow = open(url);
  printWindow?.addEventListener('load', () => printWindow.print());
}

function downloadItem({ bytes, fileName, mimeType }: SharedItem) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = fileName ?? 'shared.txt';
  link.click();
}

export function SharedFilesCard({ device }: { device: FakeDevice }) {
  const { items } = useObservable(device.shareSheet.history);
  return (
    <Card title="Files shared by the app">
      {items.length === 0 && <p>Exports, reports and labels appear here.</p>}
      {items.map((item, index) => (
        <div key={index} className="row">
          <small>{item.fileName ?? item.text}</small>
          {item.mimeType === 'application/pdf' ? (
            <button onClick={() => printDocument(item)}>Open PDF</button>
          ) : (
            <button onClick={() => downloadItem(item)}>Download</button>
          )}
        </div>
      ))}
    </Card>
  );
}
