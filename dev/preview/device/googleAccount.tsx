import type {GoogleAccount} from '../../../src/services/device/googleAccount';
import {isBroken, readPanel} from '../panel/requests';
import {systemDialog} from './systemDialog';

const ROLE_ORDER = [undefined, 'support', 'verifier', 'patient', 'therapist'];
/** The README's tour uses these, so they come first. */
const TOURED = ['camila-restrepo', 'lucia-mora'];

export interface Person {
  name: string;
  email: string;
}

/** The Auth emulator takes JSON as an ID token. */
export const idTokenOf = ({name, email}: Person): string =>
  JSON.stringify({sub: email, email, email_verified: true, name});

/** Stands in for Google's account chooser. */
export const googleAccount: GoogleAccount = {
  async signIn() {
    const {accounts} = await readPanel();
    const placeOf = ({id, role}: (typeof accounts)[number]) =>
      TOURED.includes(id) ? -1 : ROLE_ORDER.indexOf(role);
    accounts.sort((a, b) => placeOf(a) - placeOf(b));

    const chosen = await systemDialog<Person>('Choose an account', answer => (
      <form
        action={form =>
          answer({
            name: String(form.get('name')),
            email: String(form.get('email')).toLowerCase(),
          })
        }>
        <h2>Choose an account</h2>
        <small>This stands in for Google.</small>
        <div className="accounts">
          {accounts.map(account => (
            <button
              key={account.id}
              type="button"
              onClick={() => answer(account)}>
              {account.name}
              <small>
                {account.role ?? 'no role yet'} · {account.email}
              </small>
            </button>
          ))}
        </div>
        <h3>Or make a new one</h3>
        <label>
          Name <input name="name" required />
        </label>
        <label>
          E-mail <input name="email" type="email" required />
        </label>
        <div className="buttons">
          <button>Create account</button>
          <button type="button" onClick={() => answer(null)}>
            Cancel
          </button>
        </div>
      </form>
    ));

    if (!chosen) {
      return null;
    }
    return (await isBroken('signInRefused')) ? 'refused' : idTokenOf(chosen);
  },

  // The chooser remembers no one.
  async signOut() {},
};
