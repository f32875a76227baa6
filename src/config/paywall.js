// The duration of the Paywall's slide on iOS. Android's is fixed.
export const PAYWALL_TRANSITION_MS = 300;
