import { memo } from 'react';
import AppText from '../typography/AppText';

/** Renders nothing without `message`. */
const FieldError = ({ message }) =>
  message ? (
    <AppText role="alert" aria-live="polite" variant="caption" color="error">
      {message}
    </AppText>
  ) : null;

export default memo(FieldError);
