import usePhone from '../browser/usePhone';

function describeOutcome({ simulator, isAccessGranted, faults }, payload) {
  if (!isAccessGranted) {
    return 'Start on the phone: Afterbell needs notification access to see these.';
  }
  if (faults.listenerDisconnected) {
    return 'The listener fault is enabled, so Afterbell sees none of these.';
  }
  if (payload === null) {
    return 'Turn focus on in the app, then post one and watch where it goes.';
  }
  const isActive = simulator
    .getActiveNotifications()
    .some(({ key }) => key === payload.key);
  return isActive
    ? `${payload.appLabel} posted, and Afterbell left it in the status bar.`
    : `${payload.appLabel} posted, and it is gone from the status bar.`;
}

/** Says what became of the last post, or what to do before the first. */
export default function PostOutcome({ payload }) {
  return (
    <p aria-live="polite" className="outcome">
      {describeOutcome(usePhone(), payload)}
    </p>
  );
}
