import type {ReactNode} from 'react';

import {Paragraphs} from 'components/alerts/detail/Paragraphs';
import {Card} from 'components/content/Card';
import {HorizontalStack, Icon} from 'components/core';
import {Typography} from 'components/text';
import {useTheme} from 'theme';

interface InstructionCardProps {
  instruction: string;
  isUrgent: boolean;
}

export function InstructionCard({instruction, isUrgent}: InstructionCardProps): ReactNode {
  const {colors} = useTheme();
  const color = isUrgent ? 'danger' : 'onPrimaryBackground';
  const cardStyle = isUrgent
    ? {backgroundColor: colors.dangerBackground, borderColor: colors.dangerBorder}
    : {backgroundColor: colors.primaryBackground};
  return (
    <Card gap={8} style={cardStyle}>
      <HorizontalStack gap={6}>
        <Icon name="shield-checkmark" size={isUrgent ? 22 : 16} color={color} />
        <Typography role="heading" variant={isUrgent ? 'heading' : 'label'} color={color}>
          What to do
        </Typography>
      </HorizontalStack>
      <Paragraphs testID="What to do section" text={instruction} weight={isUrgent ? 'bold' : 'regular'} />
    </Card>
  );
}
