import {useState} from 'react';

/**
 * A failure, until something that it was `about` changes, such as what was chosen
 * or typed. A choice that is only cleared, to undefined, keeps it in sight.
 */
export function useCurrentFailure<Failure>(
  failure: Failure | undefined,
  ...about: unknown[]
): Failure | undefined {
  const present = failure ? about.map(value => JSON.stringify(value)) : [];
  const [first, setFirst] = useState({failure, present, isOver: false});

  if (failure !== first.failure) {
    setFirst({failure, present, isOver: false});
  } else if (
    !first.isOver &&
    present.some((value, at) => value && value !== first.present[at])
  ) {
    setFirst({...first, isOver: true});
  }
  return first.isOver ? undefined : failure;
}
