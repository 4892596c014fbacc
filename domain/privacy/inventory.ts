import {
  sealedCollection,
  sealedNames,
  type SealedName,
} from '../sealing/collections';

/**
 * How one person's documents are found: by a field that holds their id, by the
 * document's `id` or its `idPrefix`, or as either `party` to it.
 */
type Owner =
  | 'id'
  | 'idPrefix'
  | 'party'
  | `${'patient' | 'therapist' | 'user' | 'owner' | 'subject'}Id`;

type Purge =
  | 'delete'
  | 'keep'
  /** Deleted once nothing is owed to the person. */
  | 'whenPaid'
  /** Deleted once the other party has been purged too. */
  | 'withLastParty'
  | 'withParent'
  /** Deleted with either party. One about money only loses their words. */
  | 'unlessAboutMoney'
  /**
   * Already gone: closing the account removes it, or it expires within the day.
   */
  | 'goneBefore';

interface Decision {
  /** Absent in a subcollection, and where no document is one person's. */
  owner?: Owner;
  parent?: string;
  export: boolean;
  /** Fields that the export leaves out: search keys, ciphertext and facts about staff. */
  omit?: string[];
  purge: Purge;
}

/**
 * A note names its patient too, and is its author's alone. A share is deleted as soon as either
 * person is purged, and what is in a thread only with the thread.
 */
function decisionOnSealed(name: SealedName): Decision {
  const collection = sealedCollection(name);
  const exported = {export: true, omit: ['size']};
  if (collection.path === 'thread') {
    return {...exported, parent: 'threads', purge: 'withParent'};
  }
  const owner =
    collection.key === 'pair' ? 'party' : (`${collection.author}Id` as const);
  return {...exported, owner, purge: 'delete'};
}

const SEALED = Object.fromEntries(
  sealedNames().map(name => [name, decisionOnSealed(name)]),
) as Record<SealedName, Decision>;

/** What the export and the purge do with every collection. Both run from this table; docs/data-model.md describes each. */
const INVENTORY = {
  users: {owner: 'id', export: true, purge: 'delete'},
  consents: {owner: 'id', export: true, purge: 'keep'},
  publicKeys: {owner: 'id', export: true, purge: 'keep'},
  carriedKeys: {owner: 'id', export: false, purge: 'delete'},
  knownKeys: {owner: 'idPrefix', export: false, purge: 'delete'},
  purgedAccounts: {owner: 'id', export: false, purge: 'keep'},
  notifications: {owner: 'userId', export: true, purge: 'delete'},
  noticePreferences: {owner: 'id', export: true, purge: 'delete'},
  auditLog: {
    owner: 'subjectId',
    export: true,
    omit: ['actorId', 'details'],
    purge: 'keep',
  },

  questionnaireResponses: {owner: 'id', export: true, purge: 'delete'},
  matches: {owner: 'id', export: true, purge: 'delete'},
  bookingActivity: {owner: 'id', export: true, purge: 'delete'},
  waitingList: {owner: 'patientId', export: true, purge: 'delete'},

  ...SEALED,
  // Unlike the messages that carry them, they go with their sender.
  files: {owner: 'ownerId', export: true, purge: 'delete'},
  fileChunks: {parent: 'files', export: true, purge: 'withParent'},

  therapistProfiles: {
    owner: 'id',
    export: true,
    omit: ['licenseKeys', 'nameKeys', 'sortName'],
    purge: 'delete',
  },
  therapistListings: {owner: 'id', export: true, purge: 'delete'},
  credentialFiles: {owner: 'ownerId', export: true, purge: 'delete'},
  chunks: {parent: 'credentialFiles', export: true, purge: 'withParent'},
  intakeOffers: {owner: 'therapistId', export: true, purge: 'delete'},
  availability: {owner: 'id', export: true, purge: 'delete'},
  schedules: {owner: 'id', export: true, purge: 'delete'},
  calendarLinks: {owner: 'id', export: true, purge: 'delete'},
  calendarTokens: {owner: 'id', export: false, purge: 'delete'},

  threads: {
    owner: 'party',
    export: true,
    omit: ['nameKeys', 'sortName', 'activity'],
    purge: 'withLastParty',
  },
  readMarkers: {parent: 'threads', export: true, purge: 'withParent'},
  carePlans: {owner: 'party', export: true, purge: 'withLastParty'},
  invitations: {
    owner: 'party',
    export: true,
    omit: ['discardAt'],
    purge: 'delete',
  },
  // Never in the therapist's export, though their purge deletes it too.
  reports: {owner: 'patientId', export: true, purge: 'delete'},
  // Its opener's alone, who learns nothing of what passed with the other party.
  supportCases: {
    owner: 'userId',
    export: true,
    omit: [
      'encryptedText',
      'encryptedNote',
      'announced',
      'takenBy',
      'decidedBy',
      'conversations',
      'shownTo',
      'unreadAt',
      'purged',
      'laterOccasions',
    ],
    purge: 'unlessAboutMoney',
  },
  caseMessages: {
    owner: 'userId',
    export: true,
    omit: ['encryptedText', 'staff'],
    purge: 'delete',
  },
  checkIns: {
    owner: 'party',
    export: true,
    omit: ['discardAt'],
    purge: 'delete',
  },
  rooms: {owner: 'party', export: false, purge: 'delete'},
  signals: {parent: 'rooms', export: false, purge: 'withParent'},

  bookings: {owner: 'party', export: true, purge: 'keep'},
  payments: {owner: 'party', export: true, purge: 'keep'},
  // The export makes the same from `payments`.
  patientPayments: {owner: 'patientId', export: false, purge: 'keep'},
  earnings: {owner: 'therapistId', export: true, purge: 'keep'},
  payouts: {
    owner: 'therapistId',
    export: true,
    omit: ['encryptedAccount'],
    purge: 'keep',
  },
  payoutDetails: {
    owner: 'id',
    export: true,
    omit: ['encryptedAccount'],
    purge: 'whenPaid',
  },
  creditors: {owner: 'id', export: false, purge: 'whenPaid'},
  savedCards: {
    owner: 'id',
    export: true,
    omit: ['settleAt'],
    purge: 'delete',
  },
  checkouts: {owner: 'id', export: false, purge: 'delete'},
  holds: {owner: 'idPrefix', export: false, purge: 'delete'},

  accountChanges: {owner: 'id', export: false, purge: 'delete'},
  callCounts: {owner: 'idPrefix', export: false, purge: 'delete'},
  signInCodes: {export: false, purge: 'goneBefore'},
  directory: {export: false, purge: 'goneBefore'},
  rates: {export: false, purge: 'keep'},
  scales: {export: false, purge: 'keep'},
  payoutBatches: {export: false, purge: 'keep'},
  receiptSeries: {export: false, purge: 'keep'},
  keyProofs: {export: false, purge: 'keep'},
  migrations: {export: false, purge: 'keep'},
  jobRuns: {export: false, purge: 'keep'},
  operatorMail: {export: false, purge: 'keep'},
  weeklyTotals: {export: false, purge: 'keep'},
  purgedSignUps: {export: false, purge: 'keep'},
  jobCursors: {export: false, purge: 'goneBefore'},
} satisfies Record<string, Decision>;

export type CollectionName = keyof typeof INVENTORY;

export const decisionOn = (name: CollectionName): Decision => INVENTORY[name];

export const collectionsWith = (
  test: (decision: Decision) => unknown,
): CollectionName[] =>
  (Object.keys(INVENTORY) as CollectionName[]).filter(name =>
    test(decisionOn(name)),
  );
