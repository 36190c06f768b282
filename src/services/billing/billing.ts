/** `unreachable` is worth a retry. `unavailable` means that this build cannot sell Pro. */
export type BillingFailure = { status: 'unreachable' } | { status: 'unavailable' };

export type SubscriptionResult = { status: 'active' } | { status: 'inactive' } | BillingFailure;

/** `price` is for one month, formatted by the store in the account's currency. */
export type OfferResult = { status: 'available'; price: string } | BillingFailure;

export type PurchaseResult =
  | { status: 'purchased' }
  | { status: 'cancelled' }
  /** Waits for a parent's or a bank's approval. */
  | { status: 'pending' }
  /** The store declined the purchase, or the phone does not allow purchases. */
  | { status: 'refused' }
  | BillingFailure;

export type RestoreResult = SubscriptionResult | { status: 'cancelled' };

/** The monthly Pro subscription in the phone's app store. No method rejects. */
export interface Billing {
  getStatus(): Promise<SubscriptionResult>;
  getOffer(): Promise<OfferResult>;
  buy(): Promise<PurchaseResult>;
  /** Can ask the user to sign in to the store, so call it only from a button. */
  restore(): Promise<RestoreResult>;
  /** Reports renewals, refunds and approvals. Returns the function that unsubscribes. */
  subscribeToChanges(listener: () => void): () => void;
  /** The store page where the user changes or cancels the subscription. */
  managementUrl: string;
}
