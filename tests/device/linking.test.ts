import { Linking, Share } from 'react-native';

import { linkingService } from '../../src/services/device/linking';
import { setPlatform } from './platform';

const DESTINATION = { lat: 12.9716, lng: 77.5946 };

beforeEach(() => jest.resetAllMocks());
afterEach(() => jest.restoreAllMocks());

test('the dialler opens with the number', async () => {
  await linkingService.openDialler('+918012345678');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+918012345678');
});

test('Android directions set a pin whose label cannot alter the URL', async () => {
  setPlatform('android');
  await linkingService.openDirections(DESTINATION, 'Rao & Sons (COCO) #2');
  expect(Linking.openURL).toHaveBeenCalledWith(
    'geo:0,0?q=12.9716,77.5946(Rao%20%26%20Sons%20%28COCO%29%20%232)',
  );
});

test('iOS directions set the destination', async () => {
  setPlatform('ios');
  await linkingService.openDirections(DESTINATION, 'Rao & Sons');
  expect(Linking.openURL).toHaveBeenCalledWith('maps://?daddr=12.9716,77.5946');
});

test('a call that the user cancels on iOS is not a failure', async () => {
  setPlatform('ios');
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('Unable to open URL'));
  jest.mocked(Linking.canOpenURL).mockResolvedValue(true);
  await expect(linkingService.openDialler('+918012345678')).resolves.toBeUndefined();
});

test('an iOS device without a dialler rejects', async () => {
  setPlatform('ios');
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('Unable to open URL'));
  jest.mocked(Linking.canOpenURL).mockResolvedValue(false);
  await expect(linkingService.openDialler('+918012345678')).rejects.toThrow('Unable to open URL');
});

test('a missing handler on Android rejects, without a canOpenURL check', async () => {
  setPlatform('android');
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('No activity found'));
  await expect(linkingService.openDialler('+918012345678')).rejects.toThrow('No activity found');
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test('a web page opens with its URL', async () => {
  await linkingService.openWebPage('https://feed.invalid/privacy');
  expect(Linking.openURL).toHaveBeenCalledWith('https://feed.invalid/privacy');
});

test("openAppSettings opens the app's system settings", async () => {
  await linkingService.openAppSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('shareText opens the share sheet with the text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await linkingService.shareText('Lakeview Service Station');
  expect(share).toHaveBeenCalledWith({ message: 'Lakeview Service Station' });
});
