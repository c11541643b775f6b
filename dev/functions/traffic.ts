import { appendFileSync } from 'node:fs';
import { InterceptingCall, type CallProperties, type Interceptor } from '@grpc/grpc-js';

interface Call {
  structuredQuery?: object;
  structuredAggregationQuery?: object;
  writes?: unknown[];
}

/** What this process has asked of Firestore, counted as it is billed: an empty answer costs one read. */
export const traffic = { reads: 0, writes: 0 };

/** `npm test` collects every query sent, to check them against firestore.indexes.json afterwards. */
export function recordQuery(query: object, log = process.env.UNDERSTUDY_QUERY_LOG): void {
  if (log) appendFileSync(log, `${JSON.stringify(query)}\n`);
}

const watchReads: Interceptor = (options, nextCall) => {
  let documents = 0;
  traffic.reads++;
  return new InterceptingCall(nextCall(options), {
    start: (metadata, _listener, start) =>
      start(metadata, {
        onReceiveMessage(message: Record<string, unknown>, next) {
          if ((message.document ?? message.found ?? message.missing) && ++documents > 1) traffic.reads++;
          next(message);
        },
        // The SDK retries a transaction that lost its lock only when told so in the real service's words.
        onReceiveStatus: (status, next) =>
          next({
            ...status,
            details: status.details.replace(
              'Transaction is invalid or closed',
              'The transaction has expired',
            ),
          }),
      }),
  });
};

/** Firestore settings that watch the Admin SDK's calls through gRPC's own hook. */
export const watchTraffic = {
  'grpc.callInvocationTransformer'(call: CallProperties<Call, unknown>) {
    const { structuredQuery, structuredAggregationQuery, writes } = call.argument ?? {};
    const query = structuredQuery ?? structuredAggregationQuery;
    if (query) recordQuery(query);
    traffic.writes += writes?.length ?? 0;
    const reads = /\/(Run\w*Query|BatchGetDocuments)$/.test(call.methodDefinition.path);
    return reads ? { ...call, callOptions: { ...call.callOptions, interceptors: [watchReads] } } : call;
  },
};
