import type {ReactNode} from 'react';
import {createRoot} from 'react-dom/client';

/** Plays a sheet that the phone's system would draw. It resolves to null when closed with no answer. */
export function systemDialog<Answer>(
  title: string,
  draw: (answer: (value: Answer | null) => void) => ReactNode,
): Promise<Answer | null> {
  const dialog = document.body.appendChild(document.createElement('dialog'));
  const root = createRoot(dialog);
  dialog.lang = 'en';
  dialog.ariaLabel = title;

  return new Promise(resolve => {
    dialog.addEventListener('close', () => {
      resolve(null);
      root.unmount();
      dialog.remove();
    });
    root.render(
      draw(value => {
        resolve(value);
        dialog.close();
      }),
    );
    dialog.showModal();
  });
}
