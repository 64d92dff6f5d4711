import { requestCode, verifyCode } from '@fam/domain/api/auth';
import type { TestServer } from '../../testing/server';

export const printedCode = (server: TestServer, email: string) =>
  server.printed.findLast((line) => line.startsWith(`Sign-in code for ${email.toLowerCase()}:`))!.slice(-6);

/** Signs in as a person does, with the code that the console printed. */
export async function signInByCode(server: TestServer, email: string) {
  await server.client().call(requestCode, { body: { email } });
  const account = await server
    .client()
    .call(verifyCode, { body: { email, code: printedCode(server, email) } });
  return { ...account, client: server.client(account.token) };
}
