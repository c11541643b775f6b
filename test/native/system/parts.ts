export const ANSWERS = {
  granted: { status: 'granted', granted: true, canAskAgain: true },
  undetermined: { status: 'undetermined', granted: false, canAskAgain: true },
  deniedOnce: { status: 'denied', granted: false, canAskAgain: true },
  denied: { status: 'denied', granted: false, canAskAgain: false },
};

export function eventSource(name) {
  const listeners = new Set();
  return {
    __expo_module_name__: name,
    addListener(event, listener) {
      const entry = { event, listener };
      listeners.add(entry);
      return { remove: () => listeners.delete(entry) };
    },
    emit: (event, payload) =>
      Promise.all(
        [...listeners].filter((each) => each.event === event).map((each) => each.listener(payload)),
      ),
  };
}
