// @flow
// The store module reports raw facts from Google Play Billing or StoreKit 2; src/services/billing interprets them.
// A rejection's `code` is a BillingResponseCode in decimal on Android, and a name from StoreKitClient.swift on iOS.
import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

type StoreOffer = {
    // Android only: identifies the offer to purchase().
    offerToken: ?string,
    // The localized price of each period after any trial.
    displayPrice: string,
    // The ISO 8601 length of the free trial, present only if the user is eligible for one.
    trialPeriod: ?string,
    // Android only: false for the base plan, true for a trial or discount on top of it.
    isPromotional: boolean,
};

type StoreProduct = {
    productId: string,
    offers: Array<StoreOffer>,
};

type StorePurchase = {
    productId: string,
    isPending: boolean,
    // Times are in milliseconds since the epoch.
    purchaseTime: number,
    // iOS only.
    expirationTime: ?number,
    gracePeriodExpirationTime: ?number,
    // Android only: present until the purchase has been acknowledged.
    unacknowledgedToken: ?string,
};

type PurchaseResult = {
    isPending: boolean,
    purchases: Array<StorePurchase>,
};

export interface Spec extends TurboModule {
    queryProducts(productIds: Array<string>): Promise<Array<StoreProduct>>;
    queryPurchases(): Promise<Array<StorePurchase>>;
    // Opens the payment sheet. On Android, productId must be in an earlier queryProducts() result.
    purchase(productId: string, offerToken: ?string): Promise<PurchaseResult>;
    // Has no effect on iOS, where the module finishes each transaction itself.
    acknowledgePurchase(purchaseToken: string): Promise<void>;
    // Opens the App Store sign-in. Has no effect on Android.
    syncPurchases(): Promise<void>;
    // Fires for changes outside purchase(), such as a renewal or an approved pending payment.
    +onPurchasesChanged: CodegenTypes.EventEmitter<void>;
}

export default (TurboModuleRegistry.getEnforcing<Spec>('NativeBilling'): Spec);
