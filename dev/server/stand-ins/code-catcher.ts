import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import type { SmsSender } from '@furasira/server/platform/providers/sms-sender';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

interface CaughtCode {
  identifier: string;
  code: string;
  text: string;
}

export interface CodeCatcher {
  sms: SmsSender;
  smtpUrl: string;
  /** Newest first. */
  caught: CaughtCode[];
  close: () => Promise<void>;
}

/** Receives sign-in codes in place of phones and mailboxes: a fake SMS sender and a real local SMTP server. */
export async function startCodeCatcher(onCode?: (caught: CaughtCode) => void): Promise<CodeCatcher> {
  const caught: CaughtCode[] = [];

  function receive(identifier: string, text: string): void {
    const message = { identifier, text, code: /\d{6}/.exec(text)?.[0] ?? '' };
    caught.unshift(message);
    onCode?.(message);
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      buffer(stream)
        .then((raw) => PostalMime.parse(raw))
        .then(({ text = '' }) => {
          for (const { address } of envelope.rcptTo) receive(address, text);
          done();
        }, done);
    },
  });
  await new Promise<void>((listening) => smtp.listen(0, '127.0.0.1', listening));

  return {
    caught,
    sms: { send: ({ to, text }) => Promise.resolve(receive(to, text)) },
    smtpUrl: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    close: () => new Promise((closed) => smtp.close(closed)),
  };
}
