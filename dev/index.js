import './browser/setBackHandler';
import './browser/setReactNativeVersion';
import { createRoot } from 'react-dom/client';
import { restroomSource } from '../src/adapters/restroomSource';
import { storage } from '../src/adapters/storage';
import App from '../src/App';
import { createRuntime } from '../src/application/createRuntime';
import { createBrowserPhone } from './browser/createBrowserPhone';
import { loadPhone } from './browser/loadPhone';
import DateTimeField from './fakes/DateTimeField';
import { addRestroomFault } from './fakes/restroomSource';
import MapView from './map/MapView';
import Preview from './Preview';

async function startPreview() {
  const { simulator, createServices, phoneStore } = createBrowserPhone({
    storage,
    ...(await loadPhone(storage)),
  });
  const runtime = createRuntime({
    ...createServices(),
    restroomSource: addRestroomFault(restroomSource, simulator),
    MapView,
    DateTimeField,
  });

  createRoot(document.getElementById('root')).render(
    <Preview simulator={simulator} phoneStore={phoneStore} runtime={runtime}>
      <App runtime={runtime} />
    </Preview>,
  );
  await runtime.ready;
  window.simulator = simulator;
}

startPreview();
