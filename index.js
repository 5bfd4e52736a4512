import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { createServices } from './src/adapters/createServices';
import {
  HEADLESS_TASK_NAME,
  runHeadlessTask,
} from './src/adapters/headlessTask';
import { createRuntime } from './src/application/createRuntime';

// One runtime serves the UI and the headless task.
const runtime = createRuntime(createServices());

AppRegistry.registerHeadlessTask(HEADLESS_TASK_NAME, () => runHeadlessTask);

AppRegistry.registerComponent(appName, () => {
  // Required here so that a headless start does not evaluate the UI.
  const App = require('./src/App').default;
  return function Root() {
    return <App runtime={runtime} />;
  };
});
