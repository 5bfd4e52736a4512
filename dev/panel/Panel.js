import usePhone from '../browser/usePhone';
import ClockSection from './ClockSection';
import FaultsSection from './FaultsSection';
import LocationSection from './LocationSection';
import OutputsSection from './OutputsSection';
import PanelHeader from './PanelHeader';
import PermissionsSection from './PermissionsSection';
import PostSection from './PostSection';
import SeedsSection from './SeedsSection';
import StatusBarSection from './StatusBarSection';
import TileSection from './TileSection';

export default function Panel() {
  const isAndroid = usePhone().platform === 'android';
  return (
    <aside aria-label="Simulator" className="panel simulator-ui">
      <PanelHeader />
      <div className="panel-columns">
        <div className="panel-column primary">
          {isAndroid && <PostSection />}
          {isAndroid && <StatusBarSection />}
          <OutputsSection />
          <SeedsSection />
        </div>
        <div className="panel-column">
          {isAndroid && <TileSection />}
          <ClockSection />
          <PermissionsSection />
          <LocationSection />
          <FaultsSection />
        </div>
      </div>
    </aside>
  );
}
