import type {PropsWithChildren, ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {Button} from 'components/content/Button';
import {ModalFrame} from 'components/content/ModalFrame';
import {Typography} from 'components/text';
import {useTheme} from 'theme';

interface DialogProps extends PropsWithChildren {
  title: string;
  message?: string;
  closeLabel?: string;
  onClose: () => void;
}

/** A centered dialog that is open while it is mounted. `children` precede its close button. */
export function Dialog({title, message, closeLabel = 'Cancel', onClose, children}: DialogProps): ReactNode {
  const {colors} = useTheme();
  return (
    <ModalFrame justify="center" onClose={onClose}>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={[styles.dialog, {backgroundColor: colors.surface}]}
        contentContainerStyle={styles.content}>
        <Typography role="heading" variant="heading">
          {title}
        </Typography>
        {message !== undefined && <Typography color="textSecondary">{message}</Typography>}
        {children}
        <Button variant="text" label={closeLabel} onPress={onClose} />
      </ScrollView>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  dialog: {flexGrow: 0, alignSelf: 'center', width: '88%', maxWidth: 360, marginVertical: 16, borderRadius: 20},
  content: {gap: 12, paddingHorizontal: 20, paddingTop: 24, paddingBottom: 12},
});
