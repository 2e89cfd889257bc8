import {Linking, Share} from 'react-native';

import {nativeSystem} from 'services/native/system';
import {logger} from 'utils/logger';

test('text is shared as a message', () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({action: 'sharedAction'});

  nativeSystem.shareText('Tornado Warning');

  expect(share).toHaveBeenCalledWith({message: 'Tornado Warning'});
});

test('a rejected action is logged instead of thrown', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity found'));

  nativeSystem.openUrl('https://open-meteo.com/');
  await jest.advanceTimersByTimeAsync(0);

  expect(logger.warn).toHaveBeenCalledWith('System action "openUrl" failed.');
});
