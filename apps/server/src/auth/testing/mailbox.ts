import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startMailbox() {
  const messages: { to: string; text: string }[] = [];
  const state = { refusing: false };
  let server: SMTPServer;
  let port = 0;
  async function start() {
    server = new SMTPServer({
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
    await new Promise((listening) => server.listen(port, '127.0.0.1', listening));
    ({ port } = server.server.address() as AddressInfo);
  }
  await start();
  const to = (email: string) =>
    messages.filter((message) => message.to === email).map((message) => message.text);
  return {
    url: `smtp://127.0.0.1:${port}`,
    state,
    /** After `close`, listens at the same address again. */
    start,
    to,
    codeFor: (email: string) => /code is (\d{6})/.exec(to(email).at(-1)!)![1],
    close: () => new Promise((closed) => server.close(closed)),
  };
}
