export interface CodeSender {
  makeCode(): string
  /** `to` is an E.164 number or an e-mail address. */
  send(to: string, code: string): Promise<void>
}
