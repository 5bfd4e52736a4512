import { memo } from 'react';
import FormField from './FormField';
import InputBox from './InputBox';

/** Other props, such as `icon`, `accessory` and `ref`, go to `InputBox`. */
const TextField = ({ label, error, style, ...inputProps }) => (
  <FormField label={label} error={error} style={style}>
    <InputBox aria-label={label} isInvalid={Boolean(error)} {...inputProps} />
  </FormField>
);

export default memo(TextField);
