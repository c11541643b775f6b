import { onRequest } from 'firebase-functions/https';
import { createFunctions } from '../../functions/src/createFunctions';
import { sweep } from '../../functions/src/sweep';
import { devServer } from './server';

module.exports = {
  ...createFunctions({ server: devServer }),
  sweepNow: onRequest({ timeoutSeconds: 540 }, async (_request, response) => {
    await sweep(devServer());
    response.json({});
  }),
};
