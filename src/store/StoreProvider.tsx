import { createContext, type ReactNode, useContext, useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { type Services, ServicesContext } from '../services';
import { createRuntime, type Runtime } from './runtime';

const RuntimeContext = createContext<Runtime | null>(null);

export function StoreProvider({ services, children }: { services: Services; children: ReactNode }) {
  const [runtime] = useState(() => createRuntime(services));
  useEffect(() => runtime.start(), [runtime]);
  return (
    <ServicesContext value={runtime}>
      <RuntimeContext value={runtime}>
        <Provider store={runtime.store}>{children}</Provider>
      </RuntimeContext>
    </ServicesContext>
  );
}

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('The store’s hooks need a StoreProvider above them.');
  return runtime;
}
