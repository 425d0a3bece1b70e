const PLAY_ERROR_NAMES = ['AbortError', 'NotSupportedError'];

// expo-video's web build drops the promise of play(), which rejects when a pause or a load error
// comes first. The player reports load errors through its status, as it does on a phone.
addEventListener(
  'unhandledrejection',
  (event) => {
    const { reason } = event;
    if (!(reason instanceof DOMException) || !PLAY_ERROR_NAMES.includes(reason.name)) return;
    event.preventDefault();
    event.stopImmediatePropagation();
  },
  { capture: true },
);
