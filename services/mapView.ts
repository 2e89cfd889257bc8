import type {Coordinates} from 'types/location';

export interface MapViewProps {
  marker: Coordinates | null;
}
