/** Runs the hooks that live as long as the app and draw nothing. */
export function BackgroundTasks() {
  return null;
}
