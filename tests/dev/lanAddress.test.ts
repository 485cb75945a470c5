import { findLanAddress } from '../../dev/stack/lanAddress';

const LOOPBACK = [{ family: 'IPv4', address: '127.0.0.1', internal: true }];

test('the Wi-Fi IPv4 address is chosen over loopback, a container bridge and IPv6', () => {
  const interfaces = {
    lo: LOOPBACK,
    docker0: [{ family: 'IPv4', address: '172.17.0.1', internal: false }],
    wlan0: [
      { family: 'IPv6', address: 'fe80::1', internal: false },
      { family: 'IPv4', address: '192.168.1.20', internal: false },
    ],
  };

  expect(findLanAddress(interfaces)).toBe('192.168.1.20');
});

test('a computer without a network has no LAN address', () => {
  expect(findLanAddress({ lo: LOOPBACK })).toBeNull();
});
