import type {PanelState} from '../../stack/panelRoutes';

export const readPanel = async (): Promise<PanelState> =>
  (await fetch('/stand-ins/panel')).json();

export async function isBroken(fault: string): Promise<boolean> {
  const response = await fetch('/stand-ins/panel/faults');
  const faults: PanelState['faults'] = await response.json();
  return faults.some(({name, on}) => name === fault && on);
}

export async function askPanel(action: string, body: object): Promise<void> {
  const response = await fetch(`/stand-ins/panel/${action}`, {
    method: 'POST',
    headers: {'content-type': 'application/json'},
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error((await response.json()).problem);
  }
}
