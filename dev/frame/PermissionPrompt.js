import { PERMISSION_DETAILS } from '../browser/permissionDetails';
import usePhone from '../browser/usePhone';
import Button from '../components/Button';

const LABELS_BY_STATUS = {
  granted: 'Allow',
  denied: 'Don’t allow',
  blocked: 'Don’t ask again',
};

export default function PermissionPrompt({ name }) {
  const { simulator } = usePhone();
  const { Icon, promptText } = PERMISSION_DETAILS[name];
  return (
    <div className="scrim">
      <div role="alertdialog" aria-labelledby="prompt-title" className="prompt">
        <Icon size={28} />
        <p id="prompt-title">
          Allow <strong>Afterbell</strong> to {promptText}?
        </p>
        {Object.entries(LABELS_BY_STATUS).map(([status, label]) => (
          <Button
            key={status}
            autoFocus={status === 'granted'}
            variant="tonal"
            data-testid={`permission-${status}`}
            onClick={() => simulator.setPermission(name, status)}
          >
            {label}
          </Button>
        ))}
      </div>
    </div>
  );
}
