export function PendingSyncScreen() {
  return null;
}
