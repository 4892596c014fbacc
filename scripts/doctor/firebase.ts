import {GrpcStatus, type Firestore, type Query} from 'firebase-admin/firestore';
import {indexes} from '../../firestore.indexes.json';
import {isKeyInUse} from '../../functions/src/migrations/keyInUse';
import {Fault, type Check} from './check';

type Index = (typeof indexes)[number];

/** Each compound query has one index, which lists the fields that it filters by and then the one that it sorts by. */
const queryServedBy = (
  db: Firestore,
  {collectionGroup, queryScope, fields}: Index,
) =>
  fields.reduce<Query>(
    (query, {fieldPath, order}, position) =>
      position < fields.length - 1
        ? query.where(fieldPath, order ? '==' : 'array-contains', 'doctor')
        : query.orderBy(fieldPath, order === 'DESCENDING' ? 'desc' : 'asc'),
    db[queryScope === 'COLLECTION' ? 'collection' : 'collectionGroup'](
      collectionGroup,
    )
      .select()
      .limit(1),
  );

const nameOf = ({collectionGroup, fields}: Index) =>
  `${collectionGroup} (${fields.map(({fieldPath}) => fieldPath).join(', ')})`;

export const firestore: Check = {
  name: 'Firestore',
  remedy:
    'Create the default database, export GOOGLE_CLOUD_PROJECT, and run `gcloud auth application-default login`.',
  async run({db}) {
    const answers = await Promise.all(
      indexes.map(index =>
        queryServedBy(db, index)
          .get()
          .then(
            () => [],
            failure =>
              failure.code === GrpcStatus.FAILED_PRECONDITION
                ? [nameOf(index)]
                : Promise.reject(failure),
          ),
      ),
    );
    const unserved = new Set(answers.flat());
    if (unserved.size > 0) {
      throw new Fault(
        `No index is ready for ${[...unserved].join(', ')}.`,
        'Run `npx firebase deploy --only firestore`, and wait until the console shows every index as built.',
      );
    }
    return `all ${indexes.length} compound queries run`;
  },
};

export const auth: Check = {
  name: 'Auth',
  remedy:
    'Turn Authentication on in the Firebase console, and export GOOGLE_CLOUD_QUOTA_PROJECT.',
  async run(context) {
    await context.auth.listUsers(1);
    return 'accounts can be read';
  },
};

export const serverKey: Check = {
  name: 'Server key',
  remedy: 'Mend Firestore first.',
  async run(context) {
    if (!(await isKeyInUse(context))) {
      throw new Fault(
        'The deployed server has not shown that it encrypts with this shell’s key.',
        'Export the SERVER_KEY that is deployed. After a deploy, give the job proveKey 5 minutes.',
      );
    }
    return 'the deployed server encrypts with the same one';
  },
};
