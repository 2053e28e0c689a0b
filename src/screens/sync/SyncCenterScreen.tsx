export function SyncCenterScreen() {
  return null;
}
