import {type ReactNode, useState} from 'react';

import {Dialog} from 'components/content/Dialog';
import {IconButton} from 'components/content/IconButton';

interface InfoButtonProps {
  title: string;
  message: string;
}

/** Opens an explanation. Its negative margin keeps the touch target from enlarging a card's title row. */
export function InfoButton({title, message}: InfoButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="information-circle-outline"
        size={18}
        color="textSecondary"
        label={title}
        onPress={() => setIsOpen(true)}
        style={{margin: -14}}
      />
      {isOpen && <Dialog title={title} message={message} closeLabel="Got it" onClose={() => setIsOpen(false)} />}
    </>
  );
}
