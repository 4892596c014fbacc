const {readdirSync} = require('node:fs');
const {join} = require('node:path');

/** The folders that hold code, lowest first. */
const ROOTS = ['domain', 'functions/src', 'src', 'scripts', 'dev', 'test'];

/**
 * Each folder's subfolders, lowest first, with `.` for its own files. One may
 * import only those before it, so no circle can form.
 *
 * A subfolder that is not listed may import all that are, and nothing beside it
 * may import it. A folder with no entry has the order `.`.
 */
const ORDER = {
  domain: `core account booking scheduling directory payments plans call messages
    journal safety record sealing assistant notices verification support privacy .`,
  'domain/core/files': 'metadata .',
  'domain/notices': 'text .',
  'domain/record': 'scales tasks intake .',
  'domain/record/intake': 'text .',
  'domain/record/scales': '. fhir',
  'domain/record/tasks': 'text .',
  'domain/safety/detection': 'rules classifier en es pt .',
  'domain/support': 'cases desk health',

  'functions/src': `collections core gateways account sealing assistant scheduling
    directory payments booking plans call messages safety record notices
    verification support privacy pages migrations .`,
  'functions/src/directory': 'rates .',
  'functions/src/payments': 'charges earnings .',
  'functions/src/record': 'patients scales .',
  'functions/src/scheduling': 'slots calendar .',
  'functions/src/support': 'cases desk health .',

  src: `assets services types store context i18n utils hooks components screens
    navigation native`,
  'src/components': '. links chat crisis forms',
  'src/i18n': 'text .',
  'src/i18n/text': `account booking call directory home messages payments privacy
    record safety scheduling sealing support verification .`,
  'src/services': `device core sealing messages scheduling directory payments booking
    plans call safety record notices verification support privacy account`,
  'src/services/record': '. scales tasks intake',
  'src/services/sealing': 'sync files .',
  'src/screens': `account sealing safety scheduling payments support directory booking
    plans messages journal assistant verification record call notices settings
    privacy home`,
  'src/screens/call': 'panel .',
  'src/screens/directory': '. therapist browse matching',
  'src/screens/record': 'scales intake tasks entries notes . patients',
  'src/screens/record/intake': '. patient therapist',
  'src/screens/record/tasks': '. patient therapist',
  'src/screens/safety': 'calm . plan sharing risk',
  'src/screens/sealing': '. keys items files',
  'src/screens/support': 'cases desk health',

  scripts: 'doctor .',

  dev: '. standIns samples stack preview functions commands',
  'dev/preview': 'panel device .',
  'dev/standIns': 'core calendar cards .',

  test: 'cases support contract hermes screens stress bench .',
};

const subfoldersOf = folder =>
  readdirSync(join(__dirname, folder), {withFileTypes: true})
    .filter(entry => entry.isDirectory() && entry.name !== 'node_modules')
    .map(({name}) => name);

function zonesIn(folder) {
  const order = (ORDER[folder] ?? '.').split(/\s+/);
  const subfolders = subfoldersOf(folder);
  const parts = ['.', ...subfolders];
  const glob = part => (part === '.' ? `${folder}/*` : `${folder}/${part}/**`);

  const zones = parts.map(part => {
    const below = order.includes(part)
      ? order.slice(0, order.indexOf(part))
      : order;
    return {
      // Every file is tested against every target, and a path is faster than a glob.
      target: part === '.' ? glob(part) : `${folder}/${part}`,
      from: parts
        .filter(other => other !== part && !below.includes(other))
        .map(glob),
      message: `It goes against the order of ${folder} in import-order.js.`,
    };
  });
  return [
    ...zones.filter(({from}) => from.length > 0),
    ...subfolders.flatMap(name => zonesIn(`${folder}/${name}`)),
  ];
}

const rootZones = ROOTS.slice(0, -1).map((target, place) => ({
  target,
  from: ROOTS.slice(place + 1),
  message: 'It goes against the order of ROOTS in import-order.js.',
}));

/** For ESLint's `import/no-restricted-paths`. */
exports.zones = [...rootZones, ...ROOTS.flatMap(zonesIn)];
