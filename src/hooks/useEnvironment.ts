import type { Device } from '../device';
import type { Environment, UserServices } from '../services/userServices';
import { createRequiredContext } from './createRequiredContext';

export const [EnvironmentContext, useEnvironment] =
  createRequiredContext<Environment>('EnvironmentContext');

/** Provided only while a user is signed in. */
export const [ServicesContext, useServices] =
  createRequiredContext<UserServices>('ServicesContext');

export function useDevice(): Device {
  return useEnvironment().device;
}
