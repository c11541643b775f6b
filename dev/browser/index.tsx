import { registerRootComponent } from 'expo';
import { App } from '../../src/App';
import { Workbench } from '../panel/Workbench';
import { phoneState } from './phoneState';
import { clock, services } from './services';
import { tapNotification } from './standIns/notifications';

const handles = { services, clock, phoneState, tapNotification };

declare global {
  /** For the browser tests, the benchmarks and the console. */
  var understudy: typeof handles;
}
globalThis.understudy = handles;

registerRootComponent(() => (
  <Workbench>
    <App services={services} />
  </Workbench>
));
