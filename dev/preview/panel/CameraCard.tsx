import { toDataURL as renderQrCode } from 'qrcode';
import { useEffect, useEffectEvent, useState } from 'react';
import type { components } from '../../../src/services/api/schema.generated';
import { createDeviceStore } from '../../../src/services/storage/deviceStore';
import type { FakeDevice } from '../../fakes';
import gateUrl from '../gate.svg';
import { drawBlob, encodeDataUrl } from '../pictures';
import { query } from '../query';
import { useObservable } from '../useObservable';
import { Card } from './controls';

type Schemas = components['schemas'];

/** Keeps the picture within the quota of localStorage, which holds the phone's settings. */
const MAX_PICTURE_SIDE_PX = 2000;

/** Loads the checkpoints that the phone's signed-in user can see. */
async function fetchCheckpoints(device: FakeDevice): Promise<Schemas['Checkpoint'][]> {
  const deviceStore = createDeviceStore(device);
  const userId = await deviceStore.readActiveUserId();
  if (!userId) return [];
  const headers = { Authorization: `Bearer ${await deviceStore.readToken(userId)}` };
  async function fetchList<Item>(path: string, key: string): Promise<Item[]> {
    const response = await fetch(query.apiUrl + path, { headers });
    return response.ok ? (await response.json())[key] : [];
  }
  const facilities = await fetchList<Schemas['Facility']>('/facilities', 'facilities');
  const lists = facilities.map(({ id }) =>
    fetchList<Schemas['Checkpoint']>(`/facilities/${id}/checkpoints`, 'checkpoints'),
  );
  return (await Promise.all(lists)).flat();
}

export function CameraCard({ device }: { device: FakeDevice }) {
  const { cameraPictureUrl } = useObservable(device.settings);
  const [checkpoints, setCheckpoints] = useState<Schemas['Checkpoint'][]>();

  const showPicture = (url: string | null) => device.settings.update({ cameraPictureUrl: url });

  async function showFile(file: File | undefined) {
    if (file) showPicture(encodeDataUrl(await drawBlob(file, MAX_PICTURE_SIDE_PX)));
  }

  async function showLabel({ facilityId, code }: Schemas['Checkpoint']) {
    showPicture(await renderQrCode(`cp:${facilityId}:${code}`, { width: 480, margin: 14 }));
  }

  const handlePaste = useEffectEvent((event: ClipboardEvent) =>
    showFile(event.clipboardData?.files[0]),
  );
  useEffect(() => {
    const handlePasteEvent = (event: ClipboardEvent) => handlePaste(event);
    document.addEventListener('paste', handlePasteEvent);
    return () => document.removeEventListener('paste', handlePasteEvent);
  }, []);

  return (
    <Card title="In front of the camera">
      <div className="row">
        <img src={cameraPictureUrl ?? gateUrl} alt="The camera’s picture" />
        <small>
          To scan, list the QR labels and pick one. You can also upload or paste a picture.
        </small>
      </div>
      <div className="buttons">
        <button onClick={() => showPicture(null)}>Gate scene</button>
        <button onClick={() => fetchCheckpoints(device).then(setCheckpoints)}>QR labels</button>
        <label className="button">
          Upload
          <input
            type="file"
            accept="image/*"
            onChange={({ target }) => showFile(target.files?.[0])}
          />
        </label>
      </div>
      {checkpoints?.length === 0 && <p>Sign in and create a checkpoint first.</p>}
      <div className="buttons">
        {checkpoints?.map((checkpoint) => (
          <button key={checkpoint.id} onClick={() => showLabel(checkpoint)}>
            {checkpoint.name}
          </button>
        ))}
      </div>
    </Card>
  );
}
