import {chooseRoleCall} from '../../../domain/account/user';
import {Refusal} from '../../../domain/refusal';
import {users} from '../collections';
import {handle} from '../core/endpoint';

/** Asking again for the same role only sets the claim again, so a lost reply is safe to retry. */
export const chooseRole = handle(
  chooseRoleCall,
  async (
    {db, auth, now},
    {id},
    {role, displayName, country, language, timezone},
  ) => {
    const {email} = await auth.getUser(id);
    if (!email) {
      throw new Refusal('notAllowed');
    }
    await db.runTransaction(async transaction => {
      const account = await transaction.get(users(db).doc(id));
      if (!account.exists) {
        transaction.create(account.ref, {
          id,
          role,
          displayName,
          email,
          country,
          language,
          timezone,
          createdAt: now(),
        });
      } else if (account.data()?.role !== role) {
        throw new Refusal('roleAlreadyChosen');
      }
    });
    await auth.setCustomUserClaims(id, {role});
    return null;
  },
);
