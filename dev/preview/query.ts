const parameters = new URLSearchParams(location.search);

/** The preview's query parameters. */
export const query = {
  apiUrl: parameters.get('api') ?? `http://${location.hostname}:4000`,
  inboxUrl: parameters.get('inbox') ?? `http://${location.hostname}:4001`,
  /** Leaves the start of the app to `window.phone.startApp()`. */
  isPaused: parameters.has('paused'),
  hasBilling: !parameters.has('no-billing'),
};
