import { deleteAccount } from '@halal/contracts/account';
import { requestSignInCode } from '@halal/contracts/auth';

/** Deletes `user` through the API, with a fresh e-mail code. */
export async function deleteUserAccount(server, user) {
  await requestSignInCode(user.client, { email: user.email });
  await deleteAccount(user.client, { code: server.getSignInCode(user.email) });
}
