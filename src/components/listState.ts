import type { Status } from '../store';

const PROBLEMS: Partial<Record<Status, string>> = {
  offline: 'This has not been saved on your phone yet. Connect to see it.',
  gone: 'This is no longer available to you.',
  failed: 'The server could not send it just now.',
};

/** The loading and error props of a `List`, from the status of what it shows. */
export const listState = ({ status, retry }: { status: Status; retry: () => void }) => ({
  loading: status === 'loading',
  error: PROBLEMS[status],
  onRetry: status === 'gone' ? undefined : retry,
});
