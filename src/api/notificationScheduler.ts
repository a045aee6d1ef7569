const pendingCallbacks: (() => void)[] = [];

/**
 * Runs `callback` together with all others that are pending, so that React commits once.
 *
 * React Query's default is one timer, and thus one commit, for each query. React counts the
 * consecutive commits of a list's thumbnails as nested updates, and throws after 50.
 */
export function scheduleNotification(callback: () => void): void {
  pendingCallbacks.push(callback);
  setTimeout(runPendingCallbacks, 0);
}

function runPendingCallbacks() {
  pendingCallbacks.splice(0).forEach(callback => callback());
}
