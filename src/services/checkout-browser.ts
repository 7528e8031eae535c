export interface CheckoutBrowser {
  /** Opens `checkoutUrl` in the system browser. Resolves when the keeper is back in the app, paid or not. */
  readonly showCheckout: (checkoutUrl: string) => Promise<void>;
}
