/** Keyed by the `code` of an API error. */
export const errors = {
  unknown: 'Something went wrong. Please try again.',
  network_error: "We couldn't reach Laqta. Check your connection.",
  server_error: 'Something went wrong on our side. Please try again.',
  not_authenticated: 'Sign in to continue.',
  authentication_failed: "You've been signed out. Sign in again to continue.",
  permission_denied: "You don't have permission to do that.",
  not_found: 'No longer available',
  throttled: 'Too many attempts. Please try again later.',
};
