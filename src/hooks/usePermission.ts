import { useCallback, useEffect, useState } from 'react';

import type { PermissionName, PermissionStatus } from '../device/permissions';
import { reportError } from '../services/reportError';
import { createRequiredContext } from './createRequiredContext';
import { useDevice } from './useEnvironment';

/**
 * Shows the primer for `name` and, unless the user declines it, the system prompt. Resolves with
 * the permission's status afterwards.
 */
type ShowPrimer = (name: PermissionName) => Promise<PermissionStatus>;

export const [PrimerContext, useShowPrimer] = createRequiredContext<ShowPrimer>('PrimerContext');

/** Follows a permission's status, which is null until checked, and can change in Settings. */
export function usePermission(name: PermissionName) {
  const { permissions, system } = useDevice();
  const showPrimer = useShowPrimer();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    function checkStatus(): void {
      permissions.checkPermission(name).then(
        // Android's check reports a blocked permission as requestable.
        (checked) =>
          setStatus((known) =>
            known === 'blocked' && checked === 'requestable' ? known : checked,
          ),
        reportError,
      );
    }
    checkStatus();
    return system.subscribeToForeground(checkStatus);
  }, [name, permissions, system]);

  /** Resolves with the status, after the primer and the prompt if the system may still ask. */
  const requestPermission = useCallback(async (): Promise<PermissionStatus> => {
    const checked = await permissions.checkPermission(name);
    const nextStatus = checked === 'requestable' ? await showPrimer(name) : checked;
    setStatus(nextStatus);
    return nextStatus;
  }, [name, permissions, showPrimer]);

  return { status, requestPermission };
}
