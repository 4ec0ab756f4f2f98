import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { format } from 'date-fns';
import { useEffect, useReducer } from 'react';
import type { FakeDevice } from '../../fakes';
import { useObservable } from '../useObservable';

const CLOCK_REFRESH_INTERVAL_MS = 10_000;

function StatusBar({ device }: { device: FakeDevice }) {
  const { isOnline } = useObservable(device.settings);
  const [, refreshClock] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(refreshClock, CLOCK_REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  // The time is drawn by CSS, so that a test's text query never matches it.
  return (
    <div className="status-bar" data-time={format(device.clock.getTimeMs(), 'HH:mm')} aria-hidden>
      <MaterialDesignIcons name={isOnline ? 'wifi' : 'airplane'} size={16} color="currentColor" />
      <MaterialDesignIcons name="battery" size={16} color="currentColor" />
    </div>
  );
}

function PermissionPrompt({ device: { permissions } }: { device: FakeDevice }) {
  const { name } = useObservable(permissions.openPrompt);
  if (!name) return null;
  return (
    <div className="prompt-backdrop">
      <div className="prompt" role="alertdialog" aria-label="System prompt">
        <p>Allow “Dutybook” to use your {name}?</p>
        <button onClick={() => permissions.answerPrompt('allow')}>While using the app</button>
        <button onClick={() => permissions.answerPrompt('deny')}>Don’t allow</button>
        <button onClick={() => permissions.answerPrompt('block')}>Don’t ask again</button>
      </div>
    </div>
  );
}

/** What the operating system draws over the app. */
export function SystemUi({ device }: { device: FakeDevice }) {
  return (
    <>
      <StatusBar device={device} />
      <div className="home-bar" />
      <PermissionPrompt device={device} />
    </>
  );
}
