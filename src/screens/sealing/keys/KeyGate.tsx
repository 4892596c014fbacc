import type {ReactNode} from 'react';
import {Loaded} from '../../../components/Loaded';
import {Screen} from '../../../components/Screen';
import {useKeys} from '../../../hooks/useKeys';
import {useVault} from '../../../hooks/useVault';
import {Unlock} from './Unlock';

interface KeyGateProps {
  /** The header's title while the gate shows. A tab has none. */
  title?: string;
  /** An earlier key is enough, because the screen reads and asks before it writes. */
  toRead?: boolean;
  children: ReactNode;
}

/** Stands in place of a whole screen until this phone has the account's key. */
export function KeyGate({title, toRead, children}: KeyGateProps) {
  const {status, canRead} = useKeys();
  const {keyring} = useVault();

  if (status === 'ready' || (toRead && canRead)) {
    return children;
  }
  return (
    <Screen title={title}>
      <Loaded
        query={{
          data: status === 'needsCode' || undefined,
          error: status === 'failed',
          refetch: keyring.reload,
        }}>
        {() => <Unlock />}
      </Loaded>
    </Screen>
  );
}
