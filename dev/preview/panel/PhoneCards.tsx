import { format } from 'date-fns';
import { LOCATION_TIMEOUT_MS } from '../../../src/device/location';
import { DAY_MS, HOUR_MS } from '../../../src/domain/time';
import type { FakeDevice } from '../../fakes';
import { DEFAULT_POSITION } from '../../fakes/settings';
import { useObservable } from '../useObservable';
import { Card, Choice, Switch } from './controls';

const FIX_DELAYS_MS = { fast: 0, slow: 5_000, none: LOCATION_TIMEOUT_MS };
const CLOCK_JUMPS_MS = { '−1 h': -HOUR_MS, '+1 h': HOUR_MS, '+15 days': 15 * DAY_MS };

const PERMISSION_LABELS = {
  requestable: 'Not asked',
  granted: 'Granted',
  blocked: 'Blocked',
  unavailable: 'Unavailable',
};

function getFixSpeed(fixDelayMs: number): keyof typeof FIX_DELAYS_MS {
  if (fixDelayMs >= FIX_DELAYS_MS.none) return 'none';
  return fixDelayMs > 0 ? 'slow' : 'fast';
}

export function PhoneCards({ device }: { device: FakeDevice }) {
  const settings = useObservable(device.settings);
  const { clock, network, permissions } = device;

  return (
    <>
      <Card title="Phone">
        <Switch
          label="Airplane mode"
          isOn={!settings.isOnline}
          onChange={(isOn) => network.setOnline(!isOn)}
        />
        <Switch
          label="Disk full"
          isOn={settings.isDiskFull}
          onChange={device.storage.setDiskFull}
        />
        <Choice
          label="Location fix"
          value={getFixSpeed(settings.fixDelayMs)}
          options={{ fast: 'At once', slow: 'After 5 s', none: 'None' }}
          onChange={(speed) =>
            device.settings.update({ position: DEFAULT_POSITION, fixDelayMs: FIX_DELAYS_MS[speed] })
          }
        />
        <Choice
          label="Store purchase"
          value={settings.purchaseStatus}
          options={{
            purchased: 'Succeeds',
            pending: 'Stays pending',
            cancelled: 'Is cancelled',
            failed: 'Fails',
          }}
          onChange={device.billing.setPurchaseStatus}
        />
        <div className="row">
          Phone’s clock
          <small>
            {settings.clockOffsetMs ? format(clock.getTimeMs(), 'd MMM, HH:mm') : 'Real time'}
          </small>
        </div>
        <div className="buttons">
          {Object.entries(CLOCK_JUMPS_MS).map(([label, durationMs]) => (
            <button key={label} onClick={() => clock.advanceBy(durationMs)}>
              {label}
            </button>
          ))}
          <button onClick={() => device.settings.update({ clockOffsetMs: 0 })}>Reset</button>
        </div>
      </Card>
      <Card title="Permissions">
        <Choice
          label="Camera"
          value={settings.permissions.camera}
          options={PERMISSION_LABELS}
          onChange={(status) => permissions.setStatus('camera', status)}
        />
        <Choice
          label="Location"
          value={settings.permissions.location}
          options={PERMISSION_LABELS}
          onChange={(status) => permissions.setStatus('location', status)}
        />
      </Card>
    </>
  );
}
