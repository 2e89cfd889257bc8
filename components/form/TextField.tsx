import {type ReactNode, useState} from 'react';
import {type FieldValues, useController} from 'react-hook-form';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';

import {IconButton} from 'components/content/IconButton';
import {HorizontalStack, Icon, type IconName, VerticalStack} from 'components/core';
import type {FieldProps} from 'components/form/fieldProps';
import {Typography} from 'components/text';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {BUTTON_RADIUS, type ColorName, getMaxFontScale, TEXT_STYLES, useTheme} from 'theme';

// A line height misaligns the text of a single-line input on iOS.
const {fontFamily, fontSize} = TEXT_STYLES.body;

type InputProps = Omit<TextInputProps, 'value' | 'onChangeText' | 'onFocus' | 'onBlur' | 'style'>;

interface TextFieldProps<Values extends FieldValues> extends FieldProps<Values, string>, InputProps {
  /** Replaces the visible label. Screen readers still read `label`. */
  icon?: IconName;
}

function getBorderColor(isInvalid: boolean, isFocused: boolean): ColorName {
  if (isInvalid) {
    return 'danger';
  }
  return isFocused ? 'primary' : 'inactive';
}

/** A single-line form field with a clear button. Its validation error appears below it. */
export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  icon,
  ...inputProps
}: TextFieldProps<Values>): ReactNode {
  const {colors} = useTheme();
  const {
    field: {ref, value, onChange, onBlur},
    fieldState: {error, invalid},
  } = useController({control, name});
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = colors[getBorderColor(invalid, isFocused)];
  useAnnouncement(error?.message);

  function handleBlur(): void {
    setIsFocused(false);
    onBlur();
  }

  return (
    <VerticalStack gap={6}>
      {!icon && (
        <Typography aria-hidden variant="label" color="textSecondary">
          {label}
        </Typography>
      )}
      <HorizontalStack style={[styles.frame, {backgroundColor: colors.surface, borderColor}]}>
        {icon && <Icon name={icon} color="textSecondary" style={styles.icon} />}
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={getMaxFontScale(fontSize)}
          style={[styles.input, {color: colors.text, fontFamily, fontSize}]}
          {...inputProps}
        />
        {value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear text"
            size={20}
            color="textSecondary"
            onPress={() => onChange('')}
          />
        )}
      </HorizontalStack>
      {error && (
        <Typography variant="small" weight="bold" color="danger">
          {error.message}
        </Typography>
      )}
    </VerticalStack>
  );
}

const styles = StyleSheet.create({
  frame: {borderWidth: 2, borderRadius: BUTTON_RADIUS, borderCurve: 'continuous', paddingLeft: 12},
  icon: {marginRight: 8},
  input: {flex: 1, minWidth: 0, minHeight: 46, paddingHorizontal: 0, paddingVertical: 8},
});
