import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { getAppGlyph } from '../browser/appIcons';
import usePhone from '../browser/usePhone';
import { AFTERBELL } from '../data/apps';

const MAX_ICON_COUNT = 4;

/** One icon for each app that has an active notification. */
export default function StatusIcons() {
  const { activeNotifications, localNotifications } = usePhone();
  const sources = [
    ...localNotifications.map(() => AFTERBELL),
    ...activeNotifications.toReversed(),
  ];
  const packageNames = [...new Set(sources.map(item => item.packageName))];
  return (
    <span
      role="img"
      aria-label={`Status bar: ${sources.length} active`}
      className="status-icons"
    >
      {packageNames.slice(0, MAX_ICON_COUNT).map(packageName => {
        const Glyph = getAppGlyph(packageName);
        return <Glyph key={packageName} size={15} />;
      })}
      {packageNames.length > MAX_ICON_COUNT && <Ellipsis size={15} />}
    </span>
  );
}
