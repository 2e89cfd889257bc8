import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';

import {Button} from 'components/content/Button';
import {VerticalStack} from 'components/core';
import {TextField} from 'components/form/TextField';
import type {LocationProps} from 'components/locations/locationProps';
import {useRuntime} from 'hooks/useRuntime';
import {updateLocation} from 'storage/locations';

const MAX_NAME_LENGTH = 60;

const renameSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Enter a name.')
    .max(MAX_NAME_LENGTH, `Shorten the name to ${MAX_NAME_LENGTH} characters or fewer.`),
});

interface RenameFormProps extends LocationProps {
  onSaved: () => void;
}

export function RenameForm({location, onSaved}: RenameFormProps): ReactNode {
  const {locations} = useRuntime().storage;
  const {control, handleSubmit} = useForm({resolver: zodResolver(renameSchema), defaultValues: {name: location.name}});
  const submitName = handleSubmit(({name}) => {
    updateLocation(locations, location.id, {name});
    onSaved();
  });
  return (
    <VerticalStack gap={16} style={{paddingTop: 8}}>
      <TextField
        control={control}
        name="name"
        label="Name"
        autoFocus
        selectTextOnFocus
        autoCapitalize="words"
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={() => void submitName()}
      />
      <Button label="Save" onPress={() => void submitName()} />
    </VerticalStack>
  );
}
