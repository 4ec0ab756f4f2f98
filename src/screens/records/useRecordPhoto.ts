import { useCallback } from 'react';

import type { DutyRecord } from '../../domain/types';
import { useServices } from '../../hooks/useEnvironment';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLoad } from '../../hooks/useLoad';
import { reportError } from '../../services/reportError';

type PhotoState = { status: 'loading' | 'offline' | 'failed' } | { status: 'ready'; uri: string };

const LOADING: PhotoState = { status: 'loading' };

/** Finds the record's photo on the phone or downloads it. It tries again on reconnecting. */
export function useRecordPhoto(record: DutyRecord) {
  const { photos } = useServices();
  const isOnline = useIsOnline();

  const loadPhoto = useCallback(async (): Promise<PhotoState> => {
    try {
      const uri = await photos.getPhotoUri(record);
      return uri === null ? { status: 'failed' } : { status: 'ready', uri };
    } catch (error) {
      reportError(error);
      return { status: isOnline ? 'failed' : 'offline' };
    }
  }, [isOnline, photos, record]);

  const { data = LOADING, isLoading, reloadData } = useLoad(loadPhoto);
  // A photo that is already shown stays while it loads again.
  return { photo: isLoading && data.status !== 'ready' ? LOADING : data, retryLoading: reloadData };
}
