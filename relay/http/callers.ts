import type { IncomingHttpHeaders } from 'node:http';
import { BlockList, isIP } from 'node:net';
import { hostname, networkInterfaces } from 'node:os';
import { isLoopback } from '../../timing/live/loopback';
import { Failure } from '../../timing/model/failure';

/** Suffixes that nobody can register, so that no web site can point such a name at the relay. */
const HOME_SUFFIXES = ['', '.local', '.lan', '.home', '.home.arpa', '.internal'];

const HOME_NETWORKS = new BlockList();
HOME_NETWORKS.addSubnet('10.0.0.0', 8);
HOME_NETWORKS.addSubnet('172.16.0.0', 12);
HOME_NETWORKS.addSubnet('192.168.0.0', 16);
HOME_NETWORKS.addSubnet('fc00::', 7, 'ipv6');

export const ownAddresses = (): { address: string; family: string; internal: boolean }[] =>
  Object.values(networkInterfaces()).flatMap((addresses) => addresses ?? []);

function isHomeAddress(name: string): boolean {
  const address = name.replace(/^\[|\]$/g, '');
  const version = isIP(address);
  if (version === 0) return false;
  const inRange = HOME_NETWORKS.check(address, version === 4 ? 'ipv4' : 'ipv6');
  return inRange || ownAddresses().some((own) => own.address === address);
}

/** Keeps other web sites, open in the owner's browser, from using the relay and the owner's token. */
export class Callers {
  private readonly names: Set<string>;

  constructor(allowedHosts: readonly string[]) {
    const [machine = ''] = hostname().split('.');
    const names = [...allowedHosts, ...HOME_SUFFIXES.map((suffix) => machine + suffix)];
    this.names = new Set(names.map((name) => name.toLowerCase()));
  }

  check(headers: IncomingHttpHeaders): void {
    const host = /[@/\\]/.test(headers.host ?? '') ? undefined : URL.parse(`http://${headers.host ?? ''}`)?.hostname;
    if (!host || !(isLoopback(host) || this.names.has(host) || isHomeAddress(host))) {
      const advice = 'If the name is yours, start the relay with --allow-host.';
      throw new Failure('foreignOrigin', `The relay does not answer to "${headers.host ?? ''}". ${advice}`);
    }

    // Another site's images and audio come without an Origin. Its links are welcome.
    const embedded = headers['sec-fetch-site'] === 'cross-site' && headers['sec-fetch-dest'] !== 'document';
    const page = headers.origin ?? (embedded ? (headers.referer ?? 'null') : undefined);
    if (page === undefined) return;
    const pageHost = URL.parse(page)?.hostname;
    // Any port will do: Expo's development server has its own.
    if (!pageHost || !(pageHost === host || isLoopback(pageHost) || this.names.has(pageHost))) {
      throw new Failure('foreignOrigin', `Pages from ${URL.parse(page)?.origin ?? page} may not use this relay.`);
    }
  }
}
