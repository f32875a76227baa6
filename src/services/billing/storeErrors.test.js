import { createNativeError } from '../../../__tests__/support/nativeModules';
import { queryWithRetry, toBillingError } from './storeErrors';

test.each([
    ['1', 'cancelled'],
    ['12', 'offline'],
    ['2', 'offline'],
    ['-1', 'offline'],
    ['-3', 'offline'],
    ['3', 'refused'],
    ['4', 'refused'],
    ['5', 'refused'],
    ['6', 'refused'],
    ['7', 'refused'],
    ['8', 'refused'],
    ['-2', 'refused'],
    ['userCancelled', 'cancelled'],
    ['networkError', 'offline'],
    ['storeError', 'refused'],
    [undefined, 'refused'],
])('maps code %s to %s', (code, expectedType) => {
    expect(toBillingError(createNativeError(code))).toMatchObject({
        name: 'BillingError',
        type: expectedType,
    });
});

test.each([
    ['-1', 2],
    ['6', 2],
    ['8', 2],
    ['12', 1],
])('runs a query that keeps failing with code %s %i time(s)', async (code, expectedCallCount) => {
    const query = jest.fn().mockRejectedValue(createNativeError(code));

    await expect(queryWithRetry(query)).rejects.toMatchObject({ code });
    expect(query).toHaveBeenCalledTimes(expectedCallCount);
});
