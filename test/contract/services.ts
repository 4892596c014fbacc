/** The variables that `npm run test:live` needs for each suite, each with `CONTRACT_` before it. */
export const CREDENTIALS = {
  cards: ['STRIPE_SECRET_KEY'],
  calendar: [
    'GOOGLE_WEB_CLIENT_ID',
    'GOOGLE_CLIENT_SECRET',
    'GOOGLE_REFRESH_TOKEN',
  ],
  mail: ['SMTP_URL', 'MAIL_FROM', 'MAIL_TO'],
  model: ['ASSISTANT_URL', 'ASSISTANT_MODEL'],
};

/** The prefix keeps the suites away from the production settings in an operator's shell. */
export function contractVariables(environment) {
  const given = Object.fromEntries(
    Object.entries(environment)
      .filter(([name]) => name.startsWith('CONTRACT_'))
      .map(([name, value]) => [name.replace('CONTRACT_', ''), value.trim()]),
  );
  if (
    given.STRIPE_SECRET_KEY &&
    !/^[sr]k_test_/.test(given.STRIPE_SECRET_KEY)
  ) {
    throw new Error(
      'CONTRACT_STRIPE_SECRET_KEY must be a test key. Nothing was run.',
    );
  }
  return given;
}

export function planLiveRun(environment) {
  const given = contractVariables(environment);
  const plan = {suites: [], skipped: []};
  for (const [suite, names] of Object.entries(CREDENTIALS)) {
    const missing = names
      .filter(name => !given[name])
      .map(name => `CONTRACT_${name}`);
    if (missing.length > 0) {
      plan.skipped.push(`Skipped ${suite}: set ${missing.join(', ')}.`);
    } else {
      plan.suites.push(`test/contract/${suite}.test.ts`);
    }
  }
  return plan;
}
