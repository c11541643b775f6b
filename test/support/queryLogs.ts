import { scratch } from '../../dev/launcher/paths';

/** Every Firestore query sent during the latest `npm test`, one to a line. */
export const QUERY_LOGS = {
  app: scratch('test', 'app-queries.jsonl'),
  functions: scratch('test', 'functions-queries.jsonl'),
};
