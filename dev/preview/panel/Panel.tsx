import {useEffect, useState} from 'react';
import type {PanelState} from '../../stack/panelRoutes';
import {askPanel, readPanel} from './requests';

export function Panel({phone}: {phone: string}) {
  const [state, setState] = useState<PanelState>();
  const [outcome, setOutcome] = useState('');

  useEffect(() => {
    const refresh = () => {
      if (
        navigator.onLine &&
        document.getElementById('panel')?.checkVisibility()
      ) {
        readPanel().then(setState, () =>
          setOutcome('The stand-ins do not answer.'),
        );
      }
    };
    refresh();
    const timer = setInterval(refresh, 3000);
    return () => clearInterval(timer);
  }, []);

  if (!state) {
    return null;
  }

  const ask = async (action: string, body: object, done: string) => {
    setOutcome('Working…');
    setOutcome(
      await askPanel(action, body).then(
        () => done,
        (failure: Error) => failure.message,
      ),
    );
    setState(await readPanel());
  };
  const accountsOf = (role: string) =>
    state.accounts
      .filter(account => account.role === role)
      .map(({id, name}) => (
        <option key={id} value={id}>
          {name}
        </option>
      ));

  return (
    <>
      <section>
        <h2>Development panel</h2>
        <small>
          This tab is {phone}. Open another tab to be another person. Google,
          cards, mail, the calendar and the assistant are stand-ins.
        </small>
        <label>
          <input id="wide" type="checkbox" /> Wide window
        </label>
        {outcome && <p role="status">{outcome}</p>}
      </section>
      <section>
        <form
          onSubmit={event => {
            event.preventDefault();
            ask(
              'session',
              Object.fromEntries(new FormData(event.currentTarget)),
              'The session is booked.',
            );
          }}>
          <h2>Session</h2>
          <label>
            Patient{' '}
            <select name="patientId" defaultValue="lucia-mora">
              {accountsOf('patient')}
            </select>
          </label>
          <label>
            Therapist{' '}
            <select name="therapistId" defaultValue="camila-restrepo">
              {accountsOf('therapist')}
            </select>
          </label>
          <button>Start a session in nine minutes</button>
        </form>
      </section>
      <section>
        <h2>Run a job</h2>
        <div className="buttons">
          {state.jobs.map(name => (
            <button
              key={name}
              onClick={() => ask('job', {name}, `${name} has run.`)}>
              {name}
            </button>
          ))}
        </div>
      </section>
      <section>
        <h2>Break a stand-in</h2>
        {state.faults.map(({name, label, on}) => (
          <label key={`${name} ${on}`}>
            <input
              type="checkbox"
              defaultChecked={on}
              onChange={({target}) =>
                ask('fault', {name, on: target.checked}, '')
              }
            />{' '}
            {label}
          </label>
        ))}
      </section>
      <section>
        <h2>Mail</h2>
        {state.mail.length === 0 && <small>Nothing has been sent.</small>}
        {state.mail
          .map(({to, subject, text}, index) => (
            <details key={index} open={index === state.mail.length - 1}>
              <summary>
                {subject} <small>{to}</small>
              </summary>
              <pre>{text}</pre>
            </details>
          ))
          .reverse()}
      </section>
    </>
  );
}
