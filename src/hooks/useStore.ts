import { useDispatch, useSelector, useStore } from 'react-redux';
import type { Persistor } from 'redux-persist';

import type { AppDispatch, AppStore, RootState } from '../store/store';
import { createRequiredContext } from './createRequiredContext';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

export const [PersistorContext, usePersistor] =
  createRequiredContext<Persistor>('PersistorContext');
