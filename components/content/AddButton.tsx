import type {ReactNode} from 'react';

import {type Action, Button} from 'components/content/Button';
import {IconButton} from 'components/content/IconButton';
import {MIN_TOUCH_SIZE, useIsLargeText} from 'theme';

interface AddButtonProps extends Action {
  disabled: boolean;
}

/** The action beside a tab's title. With large text it is an icon, so that the title stays on one line. */
export function AddButton({label, ...props}: AddButtonProps): ReactNode {
  return useIsLargeText() ? (
    <IconButton icon="add-circle" size={MIN_TOUCH_SIZE} label={label} {...props} />
  ) : (
    <Button variant="pill" icon="add" label="Add" aria-label={label} {...props} />
  );
}
