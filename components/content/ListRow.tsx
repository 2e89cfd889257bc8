import {Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {Card} from 'components/content/Card';
import {
  Divider,
  HorizontalStack,
  Icon,
  type IconName,
  Touchable,
  type TouchableProps,
  VerticalStack,
} from 'components/core';
import {Typography} from 'components/text';
import {useIsLargeText} from 'theme';
import {joinParts, spellOutUnits} from 'utils/text';

interface RowTextProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  isDestructive?: boolean;
}

function RowText({title, subtitle, icon, isDestructive}: RowTextProps): ReactNode {
  return (
    <HorizontalStack gap={12} style={styles.text}>
      {icon && <Icon name={icon} size={22} color={isDestructive ? 'danger' : 'primary'} />}
      <VerticalStack style={styles.text}>
        <Typography color={isDestructive ? 'danger' : 'text'}>{title}</Typography>
        {subtitle !== undefined && (
          <Typography variant="small" color="textSecondary">
            {subtitle}
          </Typography>
        )}
      </VerticalStack>
    </HorizontalStack>
  );
}

interface ControlRowProps extends RowTextProps, PropsWithChildren {
  /** Keeps a control that does not grow with the text, such as a switch, beside the title at every text size. */
  keepsInline?: boolean;
}

/** A row whose `children` are its control or value. */
export function ControlRow({children, keepsInline, ...textProps}: ControlRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <HorizontalStack gap={8} justify="space-between" wrap={isLargeText && !keepsInline} style={styles.row}>
      <RowText {...textProps} />
      {children}
    </HorizontalStack>
  );
}

interface ButtonRowProps extends RowTextProps, Pick<TouchableProps, 'role' | 'aria-checked' | 'disabled'> {
  onPress: () => void;
  /** Null shows none. */
  trailingIcon?: IconName | null;
}

/** A row that is one button. */
export function ButtonRow({
  title,
  subtitle,
  icon,
  isDestructive,
  onPress,
  trailingIcon = 'chevron-forward',
  ...props
}: ButtonRowProps): ReactNode {
  const label = joinParts([title, subtitle && spellOutUnits(subtitle)], ', ');
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.row} {...props}>
      <HorizontalStack gap={8} justify="space-between">
        <RowText title={title} subtitle={subtitle} icon={icon} isDestructive={isDestructive} />
        {trailingIcon && (
          <Icon name={trailingIcon} color={props['aria-checked'] === true ? 'primary' : 'textSecondary'} />
        )}
      </HorizontalStack>
    </Touchable>
  );
}

interface ChoiceRowProps extends RowTextProps {
  isSelected: boolean;
  onPress: () => void;
}

/** One of several mutually exclusive rows. */
export function ChoiceRow({isSelected, ...props}: ChoiceRowProps): ReactNode {
  return (
    <ButtonRow
      role="radio"
      aria-checked={isSelected}
      trailingIcon={isSelected ? 'checkmark-circle' : null}
      {...props}
    />
  );
}

/** Puts a divider between its children. */
export function DividedRows({children}: PropsWithChildren): ReactNode {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider />}
        {row}
      </Fragment>
    ));
}

/** A card of divided rows. */
export function RowGroup({children}: PropsWithChildren): ReactNode {
  return (
    <Card gap={0} style={styles.group}>
      <DividedRows>{children}</DividedRows>
    </Card>
  );
}

const styles = StyleSheet.create({
  group: {paddingVertical: 0},
  row: {minHeight: 56, paddingVertical: 6},
  text: {flexShrink: 1, paddingVertical: 2},
});
