import { useState } from 'react';
import usePhone from '../browser/usePhone';
import OutputEntry from '../components/OutputEntry';

// On a phone, these outputs start another app's activity.
const opensAnotherApp = ({ kind, value }) =>
  ['share', 'url'].includes(kind) ||
  (kind === 'source' && value.result !== 'unavailable');

export default function OutputToast() {
  const output = usePhone().outputs.findLast(opensAnotherApp);
  const [expiredOutput, setExpiredOutput] = useState();
  return (
    <div aria-live="polite">
      {output !== expiredOutput && (
        <div
          key={output.id}
          className="toast"
          data-testid="system-notice"
          onAnimationEnd={() => setExpiredOutput(output)}
        >
          <OutputEntry output={output} />
        </div>
      )}
    </div>
  );
}
