export function NewAccessScreen() {
  return null;
}
