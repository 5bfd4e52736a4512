import { logFailure } from '../logFailure';

/** The only caller of `listener.cancel`: it waits for a successful commit. */
export async function cancelAfterCommit(
  { key, postedAt },
  { listener, persistence },
) {
  if (await persistence.commit()) {
    await listener
      .cancel(key, postedAt)
      .catch(error => logFailure('cancel', error));
  }
}
