import type {ReactNode} from 'react';

import {Button} from 'components/content/Button';
import {useRootNavigation} from 'hooks/useRootNavigation';

interface SearchCityButtonProps {
  variant: 'filled' | 'outlined';
}

export function SearchCityButton({variant}: SearchCityButtonProps): ReactNode {
  const navigation = useRootNavigation();
  return <Button variant={variant} label="Search a city" onPress={() => navigation.navigate('AddLocation')} />;
}
