import {useEffect} from 'react';
import {useSide} from '../hooks/useUser';
import {useVault} from '../hooks/useVault';
import {RiskCheck} from '../screens/safety/risk/RiskCheck';
import {keepInSync} from '../services/account/keepInSync';
import {filingOf} from '../services/record/intake/filing';

/** Keeps the account on the phone, whichever screens are opened. A therapist's also files what patients send, and keeps its risk marks current. */
export function OfflineCopies({isRevoked}: {isRevoked: boolean}) {
  const vault = useVault();
  const side = useSide();
  useEffect(() => keepInSync(vault, side), [vault, side]);
  useEffect(
    () => (side === 'therapist' ? filingOf(vault).start() : undefined),
    [vault, side],
  );

  return side === 'therapist' && !isRevoked && <RiskCheck />;
}
