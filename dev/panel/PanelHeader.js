import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { reloadWithParameter } from '../browser/pageUrl';
import usePhone from '../browser/usePhone';
import Button from '../components/Button';

const PLATFORM_LABELS = { android: 'Android', ios: 'iOS' };

const SUBTITLES = {
  android: 'The phone runs the real app. This panel is everything around it.',
  ios: 'iOS apps cannot read notifications, so Afterbell has two tabs here.',
};

export default function PanelHeader() {
  const { platform } = usePhone();
  return (
    <header className="panel-header">
      <div>
        <h2>Phone simulator</h2>
        <p className="hint">{SUBTITLES[platform]}</p>
      </div>
      <div className="button-row">
        <div role="group" aria-label="Platform" className="segments">
          {Object.entries(PLATFORM_LABELS).map(([name, label]) => (
            <Button
              key={name}
              variant={name === platform ? 'filled' : 'plain'}
              aria-pressed={name === platform}
              onClick={() => reloadWithParameter('platform', name)}
            >
              {label}
            </Button>
          ))}
        </div>
        <Button Icon={RotateCw} onClick={() => window.location.reload()}>
          Restart app
        </Button>
      </div>
    </header>
  );
}
