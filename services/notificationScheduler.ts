import type {PermissionStatus} from 'services/deviceServices';

export interface NotificationScheduler {
  getPermission: () => Promise<PermissionStatus>;
}
