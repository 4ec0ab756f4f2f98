export function NoteEditorScreen() {
  return null;
}
