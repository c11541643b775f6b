import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';
import { Workbench } from '../panel/Workbench';
import { phoneState } from './phoneState';
import { quit, QuittableApp } from './QuittableApp';
import { clock, services } from './services';
import { tapNotification } from './standIns/notifications';

// On by default on a phone. It is what hides the screens left behind.
enableScreens();

const handles = { services, clock, phoneState, tapNotification, quit };

declare global {
  /** For the browser tests, the benchmarks and the console. */
  var understudy: typeof handles;
}
globalThis.understudy = handles;

registerRootComponent(() => (
  <Workbench>
    <QuittableApp />
  </Workbench>
));
