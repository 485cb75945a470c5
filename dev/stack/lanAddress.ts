import type { NetworkInterfaceInfo } from 'node:os';

/** Container bridges and VPN tunnels, which a phone on the same Wi-Fi cannot reach. */
const VIRTUAL_INTERFACE_NAME = /^(docker|br-|bridge|virbr|vmnet|vboxnet|u?tun|tailscale|wg)/;

/** `interfaces` is the result of `os.networkInterfaces()`. */
export function findLanAddress(interfaces: NodeJS.Dict<NetworkInterfaceInfo[]>): string | null {
  const lanInterface = Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE_NAME.test(name))
    .flatMap(([, addresses = []]) => addresses)
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return lanInterface?.address ?? null;
}
