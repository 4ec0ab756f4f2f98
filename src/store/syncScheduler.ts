import { RECENT_PERIOD_MS, RECORD_KINDS } from '../domain/records';
import { MINUTE_MS } from '../domain/time';
import { coalesceRuns } from '../services/coalesceRuns';
import { reportError } from '../services/reportError';
import type { UserServices } from '../services/userServices';
import { selectFacility, selectMembership } from './selectors/account';
import { updateConnection } from './slices/connection';
import type { AppStore, RootState } from './store';
import { loadStoredRecords } from './thunks/history';
import { pullAccountAndRecords, pullRecords } from './thunks/sync';

const POLL_INTERVAL_MS = MINUTE_MS;

function selectChatFacilityId(state: RootState): string | null {
  const { isOnline, isForeground, isTokenExpired } = state.connection;
  const canConnect = isOnline && isForeground && !isTokenExpired && selectMembership(state)?.active;
  return canConnect ? state.account.selectedFacilityId : null;
}

/**
 * Decides when to sync: on reconnect, on foreground, on a change of facility, when the socket
 * reports a change, and each minute while online. It also keeps the socket on the right facility.
 */
export function createSyncScheduler(store: AppStore, services: UserServices) {
  const { chat, device, uploader } = services;
  const stopFunctions: (() => void)[] = [];
  let loadedFacilityId: string | undefined;

  const requestFullPull = coalesceRuns(async () => {
    try {
      await store.dispatch(pullAccountAndRecords());
      void uploader.uploadDueItems();
    } catch (error) {
      reportError(error);
    }
  });

  const requestFeedPull = coalesceRuns(async () => {
    const facilityId = selectChatFacilityId(store.getState());
    if (facilityId) {
      await store.dispatch(pullRecords(facilityId)).catch(reportError);
    }
  });

  /** Reads nothing once the period is loaded. It makes up for a failed read or a clock jump. */
  function loadRecentRecords(): void {
    if (loadedFacilityId) {
      const fromMs = device.clock.getTimeMs() - RECENT_PERIOD_MS;
      store.dispatch(loadStoredRecords(loadedFacilityId, RECORD_KINDS, fromMs)).catch(reportError);
    }
  }

  function syncImmediately(): void {
    loadRecentRecords();
    void uploader.uploadAllItems();
    void requestFullPull();
  }

  function pollServer(): void {
    loadRecentRecords();
    const { isOnline, isTokenExpired } = store.getState().connection;
    if (isOnline && !isTokenExpired) {
      void requestFullPull();
    }
  }

  function followFacility(): void {
    const facilityId = selectFacility(store.getState())?.id;
    if (facilityId && facilityId !== loadedFacilityId) {
      loadedFacilityId = facilityId;
      pollServer();
    }
    chat.setFacility(selectChatFacilityId(store.getState()));
  }

  function handleConnectivityChange(isOnline: boolean): void {
    store.dispatch(updateConnection({ isOnline }));
    if (isOnline) {
      syncImmediately();
    }
  }

  function handleForegroundChange(isForeground: boolean): void {
    store.dispatch(updateConnection({ isForeground }));
    if (isForeground) {
      syncImmediately();
    }
  }

  return {
    startSync(): void {
      const pollTimer = setInterval(pollServer, POLL_INTERVAL_MS);
      stopFunctions.push(
        () => clearInterval(pollTimer),
        store.subscribe(followFacility),
        device.network.subscribeToConnectivity(handleConnectivityChange),
        device.system.subscribeToForeground(handleForegroundChange),
      );
      followFacility();
    },

    stopSync(): void {
      stopFunctions.splice(0).forEach((stopListening) => stopListening());
    },

    requestFeedPull,

    handleChatConnectionChange(isChatConnected: boolean): void {
      const wasConnected = store.getState().connection.isChatConnected;
      store.dispatch(updateConnection({ isChatConnected }));
      if (isChatConnected) {
        void uploader.uploadDueItems();
        void requestFeedPull();
      } else if (wasConnected && selectChatFacilityId(store.getState())) {
        // The server closes the socket of a member who loses access; the account says so.
        void requestFullPull();
      }
    },
  };
}
