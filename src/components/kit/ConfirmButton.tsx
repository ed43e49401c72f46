import { useState } from 'react';

import { Button } from './Button';
import { Dialog } from './Dialog';

type Props = {
  title: string;
  question: string;
  consequence: string;
  confirmTitle: string;
  onConfirm(): void;
};

/** A button for what cannot be undone. It asks first. */
export function ConfirmButton({
  title,
  question,
  consequence,
  confirmTitle,
  onConfirm,
}: Props) {
  const [asking, setAsking] = useState(false);

  function confirm() {
    setAsking(false);
    onConfirm();
  }

  return (
    <>
      <Button title={title} variant="danger" onPress={() => setAsking(true)} />
      {asking && (
        <Dialog
          title={question}
          message={consequence}
          onCancel={() => setAsking(false)}
        >
          <Button
            title={confirmTitle}
            variant="destructive"
            onPress={confirm}
          />
        </Dialog>
      )}
    </>
  );
}
