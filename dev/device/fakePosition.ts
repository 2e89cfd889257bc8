import type {PermissionStatus, PositionProvider} from 'services/deviceServices';
import type {Coordinates} from 'types/location';

export interface FakePosition extends PositionProvider {
  permission: PermissionStatus;
  /** The permission that results from the prompt. */
  promptResult: PermissionStatus;
  /** `disabled` rejects at once and `noSignal` never answers. */
  coordinates: Coordinates | 'disabled' | 'noSignal';
  errorKm: number;
}

/** Starts in Wichita, Kansas, before the first permission prompt. */
export function createFakePosition(): FakePosition {
  const position: FakePosition = {
    permission: 'undetermined',
    promptResult: 'granted',
    coordinates: {lat: 37.687_176, lon: -97.330_053},
    errorKm: 0.05,
    getPermission: () => Promise.resolve(position.permission),
    requestPermission: () => {
      if (position.permission === 'undetermined') {
        position.permission = position.promptResult;
      }
      return position.getPermission();
    },
    getPosition: () =>
      new Promise((resolve, reject) => {
        if (position.coordinates === 'disabled') {
          reject(new Error('Location services are disabled.'));
        } else if (position.coordinates !== 'noSignal') {
          resolve({coordinates: position.coordinates, errorKm: position.errorKm});
        }
      }),
  };
  return position;
}
