import {useState} from 'react';

/** A button's work, with whether it is running and why it last failed. */
export function useAttempt(work: () => Promise<unknown>) {
  const [state, setState] = useState<{busy?: boolean; failure?: unknown}>({});

  return {
    ...state,
    async onPress() {
      setState({busy: true});
      setState(
        await work().then(
          () => ({}),
          failure => ({failure}),
        ),
      );
    },
  };
}
