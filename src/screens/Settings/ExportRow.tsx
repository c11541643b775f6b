import { LinkRow } from '../../components/common';
import { useServices } from '../../services';
import { useAction, useTask } from '../../store';

export function ExportRow() {
  const { files } = useServices().device;
  const gather = useAction('exportData');
  const share = useTask(
    (text: string) => files.share({ name: 'understudy-data.json', mimeType: 'application/json', text }),
    { worksOffline: true },
  );

  async function exportData() {
    const outcome = await gather.run(null);
    if (outcome.ok) await share.run(outcome.value.json);
  }

  const progress = gather.pending ? 'Gathering your data…' : (gather.error ?? share.error ?? undefined);
  return (
    <LinkRow
      icon="export"
      label="Export my data"
      detail={gather.offline ? 'Connect to export' : progress}
      disabled={gather.disabled}
      trailing={null}
      onPress={exportData}
    />
  );
}
