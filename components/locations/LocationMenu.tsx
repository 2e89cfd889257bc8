import {type ReactNode, useState} from 'react';

import {Button} from 'components/content/Button';
import {ButtonRow, DividedRows} from 'components/content/ListRow';
import {Sheet} from 'components/content/Sheet';
import {VerticalStack} from 'components/core';
import type {LocationProps} from 'components/locations/locationProps';
import {RenameForm} from 'components/locations/RenameForm';
import {Typography} from 'components/text';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {useLocationDeletion} from 'hooks/useLocationDeletion';
import {useMoveActions} from 'hooks/useMoveActions';
import {MAX_SAVED_LOCATIONS} from 'types/location';
import {formatCount, joinParts} from 'utils/text';

type MenuStep = 'actions' | 'rename' | 'delete';

const MOVE_ICONS = {moveUp: 'arrow-up-outline', moveDown: 'arrow-down-outline'} as const;

interface LocationMenuProps extends LocationProps {
  onClose: () => void;
}

interface ActionRowsProps extends LocationMenuProps {
  onSelectStep: (step: MenuStep) => void;
}

function ActionRows({location, onSelectStep, onClose}: ActionRowsProps): ReactNode {
  const moveActions = useMoveActions(location);
  return (
    <DividedRows>
      {location.isCurrent ? (
        <Typography color="textSecondary" style={{paddingBottom: 16}}>
          This entry follows your phone. It can’t be deleted, and it doesn’t count toward your {MAX_SAVED_LOCATIONS}{' '}
          saved locations.
        </Typography>
      ) : (
        <ButtonRow icon="pencil-outline" title="Rename" trailingIcon={null} onPress={() => onSelectStep('rename')} />
      )}
      {moveActions.map(action => (
        <ButtonRow
          key={action.name}
          icon={MOVE_ICONS[action.name]}
          title={action.label}
          trailingIcon={null}
          onPress={() => {
            onClose();
            action.onPress();
          }}
        />
      ))}
      {!location.isCurrent && (
        <ButtonRow
          isDestructive
          icon="trash-outline"
          title="Delete"
          trailingIcon={null}
          onPress={() => onSelectStep('delete')}
        />
      )}
    </DividedRows>
  );
}

function DeleteConfirmation({location, onClose}: LocationMenuProps): ReactNode {
  const {briefingCount, deleteLocation} = useLocationDeletion(location.id);
  const message = joinParts(
    [
      `“${location.name}” will be removed from your list.`,
      briefingCount > 0 && `Its ${formatCount(briefingCount, 'briefing')} will be deleted too.`,
      location.monitorAlerts && 'You will no longer be notified of its alerts.',
    ],
    ' ',
  );
  useAnnouncement(message);

  function confirmDeletion(): void {
    onClose();
    deleteLocation();
  }

  return (
    <VerticalStack gap={12}>
      <Typography color="textSecondary" style={{paddingBottom: 8}}>
        {message}
      </Typography>
      <Button variant="destructive" label="Delete location" onPress={confirmDeletion} />
      <Button variant="text" label="Cancel" onPress={onClose} />
    </VerticalStack>
  );
}

/** The sheet that renames, moves or deletes a location. */
export function LocationMenu({location, onClose}: LocationMenuProps): ReactNode {
  const [step, setStep] = useState<MenuStep>('actions');
  const titles = {actions: location.name, rename: 'Rename location', delete: 'Delete this location?'};
  return (
    <Sheet title={titles[step]} onClose={onClose}>
      {step === 'actions' && <ActionRows location={location} onSelectStep={setStep} onClose={onClose} />}
      {step === 'rename' && <RenameForm location={location} onSaved={onClose} />}
      {step === 'delete' && <DeleteConfirmation location={location} onClose={onClose} />}
    </Sheet>
  );
}
