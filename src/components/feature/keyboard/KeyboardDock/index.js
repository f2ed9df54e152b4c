export function KeyboardDock() {
  return null;
}
