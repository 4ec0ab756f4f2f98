export * from './api';
export * from './records';
export { getServerAddresses } from './serverLauncher';
export * from './teams';
