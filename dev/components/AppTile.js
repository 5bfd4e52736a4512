import { getAppIcon } from '../browser/appIcons';
import { APPS } from '../data/apps';

export default function AppTile({ packageName, size = 28 }) {
  const uri = getAppIcon(packageName) ?? getAppIcon(APPS.test.packageName);
  return <img alt="" src={uri} width={size} height={size} />;
}
