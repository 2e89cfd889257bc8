import type {ReactNode} from 'react';

import {TabScrollView} from 'components/content/Screen';
import {TopBar} from 'components/home/TopBar';
import {LocationProblemState} from 'components/locations/LocationProblemState';
import type {LocationProblem} from 'hooks/useLocationProblem';
import type {SavedLocation} from 'types/location';

interface ProblemPageProps {
  location?: SavedLocation;
  problem: LocationProblem;
}

export function ProblemPage({location, problem}: ProblemPageProps): ReactNode {
  return (
    <>
      <TopBar location={location} />
      <TabScrollView>
        <LocationProblemState problem={problem} />
      </TabScrollView>
    </>
  );
}
