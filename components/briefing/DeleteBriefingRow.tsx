import {type ReactNode, useState} from 'react';

import {Button} from 'components/content/Button';
import {Dialog} from 'components/content/Dialog';
import {ButtonRow, RowGroup} from 'components/content/ListRow';

interface DeleteBriefingRowProps {
  /** Called after the user has confirmed. */
  onDelete: () => void;
}

export function DeleteBriefingRow({onDelete}: DeleteBriefingRowProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(): void {
    setIsConfirming(false);
    onDelete();
  }

  return (
    <>
      <RowGroup>
        <ButtonRow
          isDestructive
          icon="trash-outline"
          title="Delete briefing"
          trailingIcon={null}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      {isConfirming && (
        <Dialog
          title="Delete this briefing?"
          message="You will no longer get its daily notification."
          onClose={() => setIsConfirming(false)}>
          <Button variant="destructive" label="Delete" onPress={confirmDeletion} />
        </Dialog>
      )}
    </>
  );
}
