export interface MailGateway {
  /** `body` is plain text. */
  send(to: string, subject: string, body: string): Promise<void>;
}

/** The mail server will never take mail for this address, so trying again is pointless. */
export class AddressRefused extends Error {}
