import { formatAppLabel } from '../../src/domain/apps';
import { getPostOutcome } from '../browser/getPostOutcome';
import usePhone from '../browser/usePhone';

function describeOutcome({ action, reason, isRepost }, isActive) {
  const cause = reason ? ` because ${reason}` : '';
  if (isRepost) {
    const location = isActive ? 'stays in' : 'is gone from';
    return `It repeats an earlier post, so it counts once. It ${location} the status bar.`;
  }
  if (action === 'untouched') {
    return `Afterbell left it in the status bar${cause}.`;
  }
  if (action === 'allowed') {
    return `Afterbell allowed it${cause}.`;
  }
  if (isActive) {
    return 'Saving or removing it failed, so it stays in the status bar.';
  }
  return action === 'hidden'
    ? 'Afterbell hid it and saved nothing.'
    : 'Afterbell collected it into the Inbox.';
}

function describeLastPost(phone) {
  const { runtime, activeNotifications, lastPayload } = phone;
  if (!phone.isAccessGranted) {
    return 'Start on the phone: Afterbell needs notification access to see these.';
  }
  if (phone.faults.listenerDisconnected) {
    return 'The listener fault is enabled, so Afterbell sees none of these.';
  }
  if (phone.faults.storageStall) {
    return 'Storage writes stall, so new posts stay in the status bar.';
  }
  if (lastPayload === null) {
    return 'Turn focus on in the app, then post one and watch where it goes.';
  }
  const outcome = getPostOutcome(runtime, lastPayload);
  const isActive = activeNotifications.includes(lastPayload);
  const appLabel = formatAppLabel(lastPayload);
  return `${appLabel} posted. ${describeOutcome(outcome, isActive)}`;
}

/** The outcome of the last post, or an instruction before the first. */
export default function PostOutcome() {
  return (
    <p aria-live="polite" className="outcome" data-testid="post-outcome">
      {describeLastPost(usePhone())}
    </p>
  );
}
