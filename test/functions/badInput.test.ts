import {signedWebhook} from '../../dev/standIns/cards/webhooks';
import {ROLES} from '../../domain/core/role';
import {endpoints, webhooks} from '../../functions/src/areas';
import {CASES, createScene} from '../support/callCases';
import {createWorld} from '../support/world';

let world, scene;
beforeAll(async () => {
  world = await createWorld();
  scene = await createScene(world);
});
afterAll(() => world.close());

/** When each document last changed, rate counters aside, and all that the outside services hold. */
async function everything() {
  const answer = await fetch(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/projects/${world.context.db.projectId}/databases/(default)/documents:runQuery`,
    {
      method: 'POST',
      headers: {authorization: 'Bearer owner'},
      body: JSON.stringify({structuredQuery: {from: [{allDescendants: true}]}}),
    },
  );
  return {
    documents: (await answer.json())
      .map(({document}) => `${document.name} ${document.updateTime}`)
      .filter(line => !line.includes('/callCounts/')),
    services: JSON.stringify(world.standIns.save()),
  };
}

/** Copies of an input, each with one part, at any depth, replaced by what `spoil` gives. */
function* spoilt(value, spoil, key = 'input') {
  for (const bad of spoil(value, key)) {
    yield [key, bad];
  }
  for (const [name, part] of typeof value === 'object'
    ? Object.entries(value ?? {})
    : []) {
    for (const [path, bad] of spoilt(part, spoil, `${key}.${name}`)) {
      yield [
        path,
        Object.assign(Array.isArray(value) ? [] : {}, value, {[name]: bad}),
      ];
    }
  }
}

const isId = (value, key) =>
  typeof value === 'string' &&
  /(\.ids?|(?<!tax)Id|forfeited|after)(\.\d+)?$/.test(key);

function malformed(value, key) {
  if (isId(value, key)) {
    return [7, '', '..', '__id__', `${value}/a/b`, {id: value}];
  }
  if (value === null || Array.isArray(value)) {
    return [7, {length: 1}];
  }
  return {
    string: [7, [value], {value}],
    number: [String(value), 0.5, NaN],
    boolean: ['true', 1],
    object: ['text', 7, [], {...value, userId: scene.patient.id}],
  }[typeof value];
}

function oversized(value) {
  if (Array.isArray(value)) {
    return [Array(10_000).fill(value[0])];
  }
  return (
    {
      // Normalising a megabyte of mixed accents would take minutes.
      string: () =>
        ['A', '1', '\u0301\u0316'].map(fill => value.padEnd(2 ** 20, fill)),
      number: () => [Number.MAX_VALUE],
    }[typeof value]?.() ?? []
  );
}

const outcomeOf = (endpoint, caller, input) =>
  endpoint
    .run(world.context, caller?.id, input, {signInProvider: 'google.com'})
    .then(
      () => 'accepted',
      failure => (failure.name === 'Refusal' ? failure.code : failure),
    );

test('every call has a case, and every case a call', () => {
  expect(Object.keys(CASES).sort()).toEqual(
    endpoints.map(({call}) => call.name).sort(),
  );
});

test('a change to any document is noticed', async () => {
  const before = await everything();
  await world.context.db.doc('some/where/deep/down').set({});
  expect(await everything()).not.toEqual(before);
});

test.each(
  endpoints.flatMap(endpoint =>
    [endpoint.call.roles]
      .flat()
      .map(role => [endpoint.call.name, role, endpoint]),
  ),
)(
  '%s refuses a %s’s malformed input, oversized input and other people’s ids, and changes nothing',
  async (name, role, endpoint) => {
    const {input, fromStranger, idsAreOwn} = CASES[name](scene, role);
    const caller = scene.strangers[role];
    const barred = ROLES.filter(
      other => ROLES.includes(role) && !endpoint.call.roles.includes(other),
    );
    const [namesAnId] = spoilt(input, (value, key) =>
      isId(value, key) ? [value] : [],
    );
    const tries = [
      ...(role === 'visitor' ? [] : [['nobody', null, input, 'signedOut']]),
      ...barred.map(other => [
        other,
        scene.strangers[other],
        input,
        'notAllowed',
      ]),
      ...[
        ['no input', undefined],
        ['input', null],
        ...spoilt(input, malformed),
        ...spoilt(input, oversized),
      ].map(([part, bad]) => [part, caller, bad, 'invalidInput']),
      ...(namesAnId && !idsAreOwn
        ? [['a stranger', caller, input, fromStranger]]
        : []),
    ];
    // Otherwise every spoilt copy would be refused for the same, wrong reason.
    expect(endpoint.call.input.safeParse(input).error).toBeUndefined();
    // Optional fields too, or they would never be spoilt.
    expect(Object.keys(input).sort()).toEqual(
      Object.keys(endpoint.call.input.shape).sort(),
    );

    const before = await everything();
    const wrong = [];
    for (const [what, who, sent, refusal] of tries) {
      const outcome = await outcomeOf(endpoint, who, sent);
      if (outcome !== refusal) {
        wrong.push({what, refusal, outcome});
      }
    }
    expect(wrong).toEqual([]);
    expect(await everything()).toEqual(before);

    if (idsAreOwn) {
      await outcomeOf(endpoint, await world.account(role), input);
      expect((await everything()).documents).toEqual(
        expect.arrayContaining(before.documents),
      );
    }
  },
);

test.each(webhooks)(
  '$name refuses what is unsigned, malformed or oversized, passes over ids that are not ours, and changes nothing',
  async ({run}) => {
    const about = paymentId =>
      JSON.stringify({data: {object: {metadata: {paymentId}}}});
    const genuine = signedWebhook(about(scene.bookingId));
    const before = await everything();

    for (const request of [
      {...genuine, headers: {}},
      {...genuine, headers: {'stripe-signature': 't=,v1='}},
      {...genuine, rawBody: undefined},
      {...genuine, rawBody: Buffer.alloc(2 ** 22, '[')},
      signedWebhook('not JSON'),
    ]) {
      await expect(run(world.context, request)).rejects.toThrow('notAllowed');
    }
    for (const id of [
      'unknown',
      ...malformed('a', 'paymentId'),
      ...oversized('a'),
    ]) {
      await run(world.context, signedWebhook(about(id)));
    }
    expect(await everything()).toEqual(before);
  },
);
