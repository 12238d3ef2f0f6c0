import { FirebaseError } from 'firebase/app';
import { httpsCallable } from 'firebase/functions';

import { createCallableFunctions } from './callableFunctions';

jest.mock('firebase/functions', () => ({ httpsCallable: jest.fn() }));

const functions = createCallableFunctions({});

test('runAnalysis resolves to the report id', async () => {
  httpsCallable.mockReturnValue(async () => ({ data: { reportId: '2027-02-10_report' } }));
  expect(await functions.runAnalysis()).toBe('2027-02-10_report');
});

test('a refusal carries the server’s error code', async () => {
  httpsCallable.mockReturnValue(() =>
    Promise.reject(new FirebaseError('functions/already-exists', 'Refused')),
  );
  await expect(functions.verifyPurchase('receipt')).rejects.toMatchObject({
    name: 'ServerFunctionError',
    code: 'already-exists',
  });
});
