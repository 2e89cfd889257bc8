import {type ReactNode, useTransition} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {WelcomeScene} from 'components/artwork/WelcomeScene';
import {Button} from 'components/content/Button';
import {HorizontalStack, Icon, type IconName, ScreenStatusBar, VerticalStack} from 'components/core';
import {SearchCityButton} from 'components/locations/SearchCityButton';
import {Typography} from 'components/text';
import {useRequestPosition} from 'hooks/usePosition';
import {useShowLocation} from 'hooks/useShowLocation';
import type {RootScreenProps} from 'routes';
import {BUTTON_RADIUS, useTheme} from 'theme';
import {CURRENT_LOCATION_ID} from 'types/location';

interface BenefitProps {
  icon: IconName;
  title: string;
  detail: string;
}

function Benefit({icon, title, detail}: BenefitProps): ReactNode {
  const {colors} = useTheme();
  return (
    <HorizontalStack accessible gap={14}>
      <View style={{padding: 10, borderRadius: BUTTON_RADIUS, backgroundColor: colors.primaryBackground}}>
        <Icon name={icon} size={22} color="primary" />
      </View>
      <VerticalStack flex={1}>
        <Typography weight="bold">{title}</Typography>
        <Typography variant="small" color="textSecondary">
          {detail}
        </Typography>
      </VerticalStack>
    </HorizontalStack>
  );
}

export function FirstRunScreen({navigation}: RootScreenProps<'FirstRun'>): ReactNode {
  const insets = useSafeAreaInsets();
  const requestPosition = useRequestPosition();
  const showLocation = useShowLocation();
  const [isRequesting, startRequest] = useTransition();

  async function continueWithPosition(): Promise<void> {
    if ((await requestPosition()).isGranted) {
      showLocation(CURRENT_LOCATION_ID);
    } else {
      navigation.navigate('AddLocation');
    }
  }

  return (
    <>
      <ScreenStatusBar style="light" />
      <ScrollView bounces={false} contentContainerStyle={{flexGrow: 1}}>
        <WelcomeScene />
        <VerticalStack gap={16} style={{paddingHorizontal: 24, paddingTop: 16, paddingBottom: 28}}>
          <VerticalStack gap={4} style={{paddingBottom: 8}}>
            <Typography role="heading" variant="title" align="center" style={{fontSize: 34, lineHeight: 40}}>
              Fairvane
            </Typography>
            <Typography color="textSecondary" align="center">
              {'Weather straight from the\nNational Weather Service.'}
            </Typography>
          </VerticalStack>
          <Benefit
            icon="lock-closed-outline"
            title="Your location stays yours"
            detail="It is used only to fetch the weather."
          />
          <Benefit
            icon="notifications-outline"
            title="Warnings that reach you"
            detail="Official alerts for the places you choose."
          />
          <Benefit icon="heart-outline" title="Free, with nothing attached" detail="No account, no ads, no tracking." />
        </VerticalStack>
      </ScrollView>
      <VerticalStack gap={12} style={{paddingHorizontal: 24, paddingTop: 12, paddingBottom: insets.bottom + 16}}>
        <Button label="Use my location" isBusy={isRequesting} onPress={() => startRequest(continueWithPosition)} />
        <SearchCityButton variant="outlined" />
      </VerticalStack>
    </>
  );
}
