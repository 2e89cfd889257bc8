import type {PropsWithChildren, ReactNode} from 'react';
import {SafeAreaView} from 'react-native-safe-area-context';

import {Button} from 'components/content/Button';
import {HorizontalStack} from 'components/core';
import {Typography} from 'components/text';
import {SCREEN_MARGIN} from 'theme';

interface ModalScreenProps extends PropsWithChildren {
  title: string;
  onCancel: () => void;
}

/** The frame of a modal route. `SafeAreaView` is native, so it adds no top inset inside an iOS page sheet. */
export function ModalScreen({title, onCancel, children}: ModalScreenProps): ReactNode {
  return (
    <SafeAreaView edges={['top']} style={{flex: 1}}>
      <HorizontalStack gap={12} justify="space-between" style={{paddingHorizontal: SCREEN_MARGIN, paddingTop: 12}}>
        <Typography role="heading" variant="heading">
          {title}
        </Typography>
        <Button variant="text" label="Cancel" onPress={onCancel} />
      </HorizontalStack>
      {children}
    </SafeAreaView>
  );
}
