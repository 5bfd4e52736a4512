import { format } from 'date-fns/format';
import { memo, useState } from 'react';
import DateTimeBox from '../../src/components/forms/DateTimeBox';
import useTheme from '../../src/hooks/useTheme';

const FIELD_STYLE = { position: 'relative', display: 'flex', flexGrow: 1 };
const INPUT_STYLE = {
  position: 'absolute',
  boxSizing: 'border-box',
  width: '100%',
  height: '100%',
  opacity: 0,
  cursor: 'pointer',
  colorScheme: 'light dark',
};

/** A transparent input over `DateTimeBox` opens the browser's picker. */
const DateTimeField = ({ mode, value, label, onChange }) => {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const parts = {
    date: format(value, 'yyyy-MM-dd'),
    time: format(value, 'HH:mm'),
  };

  function changePart(event) {
    const { date, time } = { ...parts, [mode]: event.target.value };
    const changedValue = new Date(`${date}T${time}`).getTime();
    if (!Number.isNaN(changedValue)) {
      onChange(changedValue);
    }
  }

  return (
    <div style={FIELD_STYLE}>
      <DateTimeBox
        mode={mode}
        value={value}
        style={isFocused && { borderColor: colors.collected }}
      />
      <input
        type={mode}
        aria-label={label}
        required
        value={parts[mode]}
        onChange={changePart}
        onClick={event => event.target.showPicker()}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={INPUT_STYLE}
      />
    </div>
  );
};

export default memo(DateTimeField);
