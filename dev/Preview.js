import '@fontsource/roboto/400.css';
import '@fontsource/roboto/500.css';
import '@fontsource/roboto/700.css';
import './styles/page.css';
import './styles/controls.css';
import './styles/frame.css';
import './styles/systemUi.css';
import './styles/panel.css';
import { useState, useSyncExternalStore } from 'react';
import { useWindowDimensions } from 'react-native';
import useTheme from '../src/hooks/useTheme';
import { PhoneContext } from './browser/usePhone';
import { createScriptedPosts } from './data/scriptedPosts';
import PanelToggle from './frame/PanelToggle';
import PhoneFrame from './frame/PhoneFrame';
import Panel from './panel/Panel';

const MIN_WIDE_WIDTH = 860;

const createCssVariables = colors =>
  Object.fromEntries(
    Object.entries(colors).map(([name, value]) => [`--${name}`, value]),
  );

/** The page: `children` in the phone frame, and the simulator panel. */
export default function Preview({ simulator, phoneStore, runtime, children }) {
  const state = useSyncExternalStore(phoneStore.subscribe, phoneStore.getState);
  const { colors } = useTheme();
  const isWide = useWindowDimensions().width >= MIN_WIDE_WIDTH;
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const [scriptedPosts] = useState(() => createScriptedPosts(simulator));
  const toggle = <PanelToggle isOpen={isPanelOpen} onChange={setIsPanelOpen} />;

  return (
    <PhoneContext value={{ ...state, simulator, runtime, scriptedPosts }}>
      <div
        className={isWide ? 'preview wide' : 'preview narrow'}
        style={createCssVariables(colors)}
      >
        <PhoneFrame panelToggle={isWide ? null : toggle}>{children}</PhoneFrame>
        {(isWide || isPanelOpen) && <Panel />}
      </div>
    </PhoneContext>
  );
}
