import {splitLinks} from '../../domain/core/webLinks';
import {detectCrisis} from '../../domain/safety/detection/detectCrisis';
import {seal, unseal} from '../../domain/sealing/envelope';
import {accountKeyOf, pairKeyOf} from '../../domain/sealing/keys';
import {
  readRecoveryCode,
  recoveryCodeOf,
} from '../../domain/sealing/recoveryCode';

// These run on Hermes.

export const findLinks = texts => texts.map(splitLinks);

export const detect = texts => texts.map(detectCrisis);

/** Opens each sample's envelope, and seals its content anew with both kinds of key. */
export function sealAndOpen({code, peerPublicKey, samples}) {
  const {secret} = readRecoveryCode(code);
  const mine = accountKeyOf(secret);
  const keys = [mine, pairKeyOf(mine, peerPublicKey)];
  return {
    code: recoveryCodeOf(secret).join('-'),
    opened: samples.map(({place, envelope}) => unseal(keys, place, envelope)),
    sealed: samples.map(({place, content}) =>
      keys.map(key => seal(key, place, content)),
    ),
  };
}
