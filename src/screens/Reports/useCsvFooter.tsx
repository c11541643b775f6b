import { Button } from '../../components/common';
import { useServices } from '../../services';
import { useTask } from '../../store';

interface Export {
  label: string;
  /** The file's name, without its ending. */
  name: string;
  /** False while there are no rows, or not all of them have arrived. */
  ready: boolean;
  csv: () => string;
}

/** The footer of a `Screen` whose main action hands a CSV to the share sheet. */
export function useCsvFooter({ label, name, ready, csv }: Export) {
  const { files } = useServices().device;
  const share = useTask(() => files.share({ name: `${name}.csv`, mimeType: 'text/csv', text: csv() }), {
    worksOffline: true,
  });
  return {
    error: share.error,
    footer: ready && (
      <Button kind="main" icon="export" label={label} busy={share.pending} onPress={() => share.run()} />
    ),
  };
}
