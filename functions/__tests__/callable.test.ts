import { runCallable } from './in-process';

import { GrpcStatus } from 'firebase-admin/firestore';
import { z } from 'zod';

import { defineCallable } from '@/functions/src/callable';

function runFailingCallable(code: GrpcStatus): Promise<never> {
  const callable = defineCallable(z.object({}), () =>
    Promise.reject(Object.assign(new Error('The transaction failed.'), { code })),
  );
  return runCallable(callable, { uid: 'uid-a' }, {});
}

it('reports an aborted transaction as aborted', async () => {
  await expect(runFailingCallable(GrpcStatus.ABORTED)).rejects.toMatchObject({ code: 'aborted' });
});

it('does not turn another database error into a refusal', async () => {
  await expect(runFailingCallable(GrpcStatus.NOT_FOUND)).rejects.toMatchObject({
    code: GrpcStatus.NOT_FOUND,
  });
});
