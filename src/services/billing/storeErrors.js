import { BillingError } from '../../domain/billing';

/** The values of BillingClient.BillingResponseCode that the app tells apart, as the module sends them. */
export const PLAY_CODES = {
    SERVICE_TIMEOUT: '-3',
    SERVICE_DISCONNECTED: '-1',
    USER_CANCELED: '1',
    SERVICE_UNAVAILABLE: '2',
    ERROR: '6',
    ITEM_ALREADY_OWNED: '7',
    ITEM_NOT_OWNED: '8',
    NETWORK_ERROR: '12',
};

const ERROR_TYPES = {
    [PLAY_CODES.USER_CANCELED]: 'cancelled',
    [PLAY_CODES.NETWORK_ERROR]: 'offline',
    [PLAY_CODES.SERVICE_UNAVAILABLE]: 'offline',
    [PLAY_CODES.SERVICE_DISCONNECTED]: 'offline',
    [PLAY_CODES.SERVICE_TIMEOUT]: 'offline',
    // From getErrorCode in StoreKitClient.swift.
    userCancelled: 'cancelled',
    networkError: 'offline',
};

const TRANSIENT_CODES = [PLAY_CODES.SERVICE_DISCONNECTED, PLAY_CODES.ERROR, PLAY_CODES.ITEM_NOT_OWNED];

/** Converts a rejection of the store module. Every code without an entry in ERROR_TYPES is 'refused'. */
export const toBillingError = error =>
    error instanceof BillingError
        ? error
        : new BillingError(ERROR_TYPES[error.code] ?? 'refused', `code ${error.code}, ${error.message}`);

/** Runs `query`, and once more after a transient failure. The module reconnects on the second call. */
export const queryWithRetry = async query => {
    try {
        return await query();
    } catch (error) {
        if (TRANSIENT_CODES.includes(error.code)) {
            return query();
        }
        throw error;
    }
};
