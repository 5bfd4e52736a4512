import { logFailure } from '../logFailure';

/**
 * The only caller of `listener.cancel`: it waits for a successful commit.
 * Resolves to whether the post was cancelled.
 */
export async function cancelAfterCommit(
  { key, postedAt },
  { listener, persistence },
) {
  if (!(await persistence.commit())) {
    return false;
  }
  const result = await listener
    .cancel(key, postedAt)
    .catch(error => logFailure('cancel', error));
  return result === 'cancelled';
}
