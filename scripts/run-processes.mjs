import concurrently from 'concurrently';

/** Runs `processes` until one of them exits or the user presses Ctrl-C. */
export function runProcesses(processes) {
  const { result } = concurrently(processes, {
    killOthersOn: ['success', 'failure'],
    killTimeout: 5000,
    prefixColors: 'auto',
    padPrefix: true,
  });
  result.catch(() => process.exit(1));
}
