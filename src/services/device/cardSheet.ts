export interface CardRequest {
  /** `approve` shows only the bank's check of a payment with the saved card. */
  purpose: 'pay' | 'save' | 'approve';
  clientSecret: string;
  /** The words on the sheet's button. */
  label: string;
}

/** The processor's own sheet, which also runs 3-D Secure. The card's number goes nowhere else. */
export interface CardSheet {
  /** False when the person closed it. Whether a card was accepted is for the server to say. */
  present(request: CardRequest): Promise<boolean>;
}
