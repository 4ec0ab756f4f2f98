import { useCallback, useState, type ReactNode } from 'react';

import type { PermissionName, PermissionStatus } from '../../device/permissions';
import { useDevice } from '../../hooks/useEnvironment';
import { PrimerContext } from '../../hooks/usePermission';
import { useAppStore } from '../../hooks/useStore';
import { updatePreferences } from '../../store/slices/preferences';
import { Primer } from './Primer';

interface PrimerRequest {
  name: PermissionName;
  resolve: (status: Promise<PermissionStatus>) => void;
}

/** Shows one primer at a time. One answer settles every request for that permission. */
export function PrimerProvider({ children }: { children: ReactNode }) {
  const { permissions } = useDevice();
  const store = useAppStore();
  const [requests, setRequests] = useState<PrimerRequest[]>([]);
  const shownName = requests[0]?.name;

  const showPrimer = useCallback((name: PermissionName) => {
    return new Promise<PermissionStatus>((resolve) =>
      setRequests((current) => [...current, { name, resolve }]),
    );
  }, []);

  function answerPrimer(name: PermissionName, isAccepted: boolean): void {
    const answeredPrimers = [...new Set([...store.getState().preferences.answeredPrimers, name])];
    store.dispatch(updatePreferences({ answeredPrimers }));
    setRequests((current) => current.filter((request) => request.name !== name));
    const status = isAccepted
      ? permissions.requestPermission(name)
      : permissions.checkPermission(name);
    requests.filter((request) => request.name === name).forEach(({ resolve }) => resolve(status));
  }

  return (
    <PrimerContext value={showPrimer}>
      {children}
      {shownName && (
        <Primer name={shownName} onAnswer={(isAccepted) => answerPrimer(shownName, isAccepted)} />
      )}
    </PrimerContext>
  );
}
