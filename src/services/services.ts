import type { BillingService } from './billing';
import type { CrashReporter } from './crashReporter';
import type { NetworkService } from './network';
import type { PhotoService } from './photos';
import type { PushService } from './push';
import type { SharingService } from './sharing';
import type { SystemUiService } from './systemUi';
import type { TokenStorage } from './tokenStorage';

/** Everything that the app takes from the device. The entry point decides on the implementations. */
export interface Services {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  billing: BillingService;
  crashReporter: CrashReporter;
  network: NetworkService;
  photos: PhotoService;
  push: PushService;
  sharing: SharingService;
  systemUi: SystemUiService;
  tokenStorage: TokenStorage;
}
