import { AUTO } from '~/domain/constants';
import { useBaseline } from '~/hooks/stores';

import { ConfirmButton } from './kit';

export function ResetAutoButton() {
  const reset = useBaseline((state) => state.reset);
  return (
    <ConfirmButton
      title="Reset Auto learning"
      question="Reset Auto learning?"
      consequence={`Auto forgets your blinks and dismissals, and learns again over ${AUTO.tripsToLearn} drives. Your history stays.`}
      confirmTitle="Reset"
      onConfirm={reset}
    />
  );
}
