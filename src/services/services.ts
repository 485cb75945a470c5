import type { Coordinates } from '../domain/geo';
import type { StationMap } from './stationMap';

export type Unsubscribe = () => void;

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** UTF-8 text files in one private directory that is excluded from backups. */
export interface FileStorage {
  /** Rejects when `fileName` does not exist. */
  readText(fileName: string): Promise<string>;
  writeText(fileName: string, text: string): Promise<void>;
  /** Resolves also when `fileName` does not exist. */
  deleteFile(fileName: string): Promise<void>;
  listFileNames(): Promise<string[]>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state soon after subscribing, then on every change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  /** Calls `listener` on every move between foreground and background. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface SocketListeners {
  onMessage(text: string): void;
  /** Called at most once, for a failed connection too, and never after the caller closes it. */
  onClose(): void;
}

/** The connection to the station feed service. */
export interface FeedTransport {
  baseUrl: string;
  fetch(url: string, init: RequestInit): Promise<Response>;
  openSocket(url: string, listeners: SocketListeners): Unsubscribe;
}

export interface UserPosition extends Coordinates {
  isApproximate: boolean;
}

export type LocationFailure = 'denied' | 'blocked' | 'servicesOff' | 'timeout';

export type LocationResult =
  { status: 'found'; position: UserPosition } | { status: LocationFailure };

export interface LocationService {
  /** Asks for foreground permission if needed. Never rejects. */
  requestPosition(): Promise<LocationResult>;
  /** Shows no dialog: resolves to null without an earlier permission or a position. Never rejects. */
  getPermittedPosition(): Promise<UserPosition | null>;
}

/** Each method rejects when the device has no app for the action. */
export interface LinkingService {
  openDialler(phone: string): Promise<void>;
  openDirections(destination: Coordinates, label: string): Promise<void>;
  openWebPage(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface HapticsService {
  signalSelection(): void;
  signalSuccess(): void;
}

/** Everything that the app needs from the device. An entry point passes one implementation in. */
export interface Services {
  storage: KeyValueStorage;
  files: FileStorage;
  network: NetworkMonitor;
  lifecycle: AppLifecycle;
  feedTransport: FeedTransport;
  location: LocationService;
  linking: LinkingService;
  haptics: HapticsService;
  copyText(text: string): Promise<void>;
  createUuid(): string;
  /** The device's language codes, most preferred first, such as `['hi', 'en']`. */
  getDeviceLanguages(): string[];
  /** Null when the build has no map provider: the app then shows only the list. */
  StationMap: StationMap | null;
}
