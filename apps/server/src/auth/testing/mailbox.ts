import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startMailbox() {
  const messages: { to: string; text: string }[] = [];
  const state = { refusing: false };
  const server = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onRcptTo: (_address, _session, done) =>
      done(state.refusing ? new Error('Mailbox unavailable') : undefined),
    async onData(stream, { envelope }, done) {
      // Quoted-printable breaks long lines.
      messages.push({ to: envelope.rcptTo[0].address, text: (await text(stream)).replaceAll('=\r\n', '') });
      done();
    },
  });
  await new Promise((listening) => server.listen(0, '127.0.0.1', listening));
  const to = (email: string) =>
    messages.filter((message) => message.to === email).map((message) => message.text);
  return {
    url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    state,
    to,
    codeFor: (email: string) => /code is (\d{6})/.exec(to(email).at(-1)!)![1],
    close: () => new Promise((closed) => server.close(closed)),
  };
}
