import type {AuthorizeCalendar} from '../../../src/services/device/authorizeCalendar';
import {systemDialog} from './systemDialog';

/** Stands in for Google's consent screen, where each scope can be withheld. */
export const authorizeCalendar: AuthorizeCalendar = async ({scopes, email}) => {
  const granted = await systemDialog<string[]>('Calendar access', answer => (
    <form action={form => answer(form.getAll('scope').map(String))}>
      <h2>Amaina wants access to your Google account</h2>
      <small>This stands in for Google, as {email}.</small>
      {scopes.map(scope => (
        <label key={scope}>
          <input type="checkbox" name="scope" value={scope} defaultChecked />{' '}
          {scope.split('/').pop()}
        </label>
      ))}
      <button>Allow</button>
      <button type="button" onClick={() => answer(null)}>
        Cancel
      </button>
    </form>
  ));
  if (!granted) {
    return null;
  }
  const response = await fetch(
    `/stand-ins/google/accounts/${encodeURIComponent(email)}/consent`,
    {
      method: 'POST',
      headers: {'content-type': 'application/json'},
      body: JSON.stringify({scopes: granted}),
    },
  );
  return (await response.json()).code;
};
