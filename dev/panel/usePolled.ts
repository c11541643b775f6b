import { useEffect, useState } from 'react';

/** The latest answer, asked for every second. Undefined while the backend is out of reach. */
export function usePolled<Value>(read: () => Promise<Value>): Value | undefined {
  const [value, setValue] = useState<Value>();
  useEffect(() => {
    const refresh = () => void read().then(setValue, () => setValue(undefined));
    refresh();
    const timer = setInterval(refresh, 1000);
    return () => clearInterval(timer);
  }, [read]);
  return value;
}
