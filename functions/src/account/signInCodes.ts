import {randomInt} from 'node:crypto';
import {FieldValue, Timestamp} from 'firebase-admin/firestore';
import {
  CODE_DIGITS,
  CODE_MINUTES,
  CODES_AN_HOUR,
  redeemSignInCodeCall,
  sendSignInCodeCall,
  TRIES_A_CODE,
} from '../../../domain/account/signInCode';
import {maySignInWith} from '../../../domain/core/role';
import {HOUR, MINUTE} from '../../../domain/core/time';
import {Refusal} from '../../../domain/refusal';
import {signInCodes, users} from '../collections';
import type {Context} from '../core/context';
import {digestOf} from '../core/digest';
import {handle} from '../core/endpoint';
import {logFailure} from '../core/log';
import {identityOfOwner} from './identities';
import {signInCodeMail} from './signInCodeMail';

const codesFor = ({db, settings}: Context, email: string) =>
  signInCodes(db).doc(digestOf(settings, email));

/**
 * It never looks for an account, so neither its answer nor its timing can tell
 * of one. Earlier codes stay valid, since their mail may only be slow.
 */
export const sendSignInCode = handle(
  sendSignInCodeCall,
  async (context, _visitor, {email, language}) => {
    const {db, mail, now, settings} = context;
    const code = String(randomInt(10 ** CODE_DIGITS)).padStart(
      CODE_DIGITS,
      '0',
    );
    const sent = {
      digest: digestOf(settings, email, code),
      sentAt: now(),
      triesLeft: TRIES_A_CODE,
    };
    const reference = codesFor(context, email);
    await db.runTransaction(async transaction => {
      const earlier = (await transaction.get(reference)).data()?.codes ?? [];
      const recent = earlier.filter(({sentAt}) => sentAt > now() - HOUR);
      if (recent.length >= CODES_AN_HOUR) {
        throw new Refusal('tooManySignInCodes');
      }
      transaction.set(reference, {
        codes: [...recent, sent],
        discardAt: Timestamp.fromMillis(now() + HOUR),
      });
    });
    try {
      await mail.send(signInCodeMail(email, code, language));
    } catch (failure) {
      logFailure('sendSignInCode', failure);
      // An outage must not use up the address's codes. One that was guessed at meanwhile no longer matches, and still counts.
      await reference.update({codes: FieldValue.arrayRemove(sent)});
      throw new Refusal('signInCodeNotSent');
    }
    return null;
  },
);

/** A wrong code costs each of the address's codes a try, and a right one ends them all. Returns why it was refused, or null. */
const spendCode = (context: Context, email: string, code: string) =>
  context.db.runTransaction(async transaction => {
    const stored = await transaction.get(codesFor(context, email));
    const codes = stored.data()?.codes ?? [];
    const valid = codes.filter(
      ({sentAt, triesLeft}) =>
        triesLeft > 0 && context.now() < sentAt + CODE_MINUTES * MINUTE,
    );
    if (valid.length === 0) {
      return 'signInCodeSpent';
    }
    const given = digestOf(context.settings, email, code);
    const isRight = valid.some(({digest}) => digest === given);
    transaction.update(stored.ref, {
      codes: codes.map(sent => ({
        ...sent,
        triesLeft: isRight ? 0 : Math.max(0, sent.triesLeft - 1),
      })),
    });
    return isRight ? null : 'signInCodeWrong';
  });

export const redeemSignInCode = handle(
  redeemSignInCodeCall,
  async (context, _visitor, {email, code}) => {
    const refusal = await spendCode(context, email, code);
    if (refusal) {
      throw new Refusal(refusal);
    }
    const {uid} = await identityOfOwner(context, email);
    const user = (await users(context.db).doc(uid).get()).data();
    if (user && !maySignInWith(user.role, 'custom')) {
      throw new Refusal('staffUseGoogle');
    }
    return {token: await context.auth.createCustomToken(uid)};
  },
);
