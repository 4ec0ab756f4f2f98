import { useEffect, useState } from 'react';

import type { DutyRecord } from '../../domain/types';
import { useServices } from '../../hooks/useEnvironment';
import { useAppSelector } from '../../hooks/useStore';
import { reportError } from '../../services/reportError';

type PhotoState = { status: 'loading' | 'offline' | 'failed' } | { status: 'ready'; uri: string };

/** Finds the record's photo on the phone or downloads it. It tries again on reconnecting. */
export function useRecordPhoto(record: DutyRecord) {
  const { photos } = useServices();
  const isOnline = useAppSelector((state) => state.connection.isOnline);
  const [photo, setPhoto] = useState<PhotoState>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    void photos
      .getPhotoUri(record)
      .then(
        (uri): PhotoState => (uri === null ? { status: 'failed' } : { status: 'ready', uri }),
        (error: unknown): PhotoState => {
          reportError(error);
          return { status: isOnline ? 'failed' : 'offline' };
        },
      )
      .then((nextPhoto) => isCurrent && setPhoto(nextPhoto));
    return () => {
      isCurrent = false;
    };
  }, [isOnline, photos, record, retryCount]);

  function retryLoading(): void {
    setPhoto({ status: 'loading' });
    setRetryCount((count) => count + 1);
  }

  return { photo, retryLoading };
}
