export function OnSiteScreen() {
  return null;
}
