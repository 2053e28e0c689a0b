import type { AppInfo } from './appInfo';
import type { Clock } from './clock';
import type { CrashReporter } from './crashReporter';
import type { DatabaseProvider } from './databaseProvider';
import type { FileStore } from './fileStore';
import type { FileTransfer } from './fileTransfer';
import type { LanguageService } from './language';
import type { LifecycleService } from './lifecycle';
import type { LocationProvider } from './location';
import type { MediaPicker } from './mediaPicker';
import type { NativeViews } from './nativeViews';
import type { NetworkMonitor } from './networkMonitor';
import type { PermissionService } from './permissions';
import type { PushConnection, PushService } from './push';
import type { SecureStore } from './secureStore';

/** Every device capability. The entry point creates these and passes them to `App`. */
export interface Services {
  appInfo: AppInfo;
  clock: Clock;
  crashReporter: CrashReporter;
  createPushService: (connection: PushConnection) => PushService;
  databases: DatabaseProvider;
  fetch: (request: Request) => Promise<Response>;
  files: FileStore;
  fileTransfer: FileTransfer;
  language: LanguageService;
  lifecycle: LifecycleService;
  location: LocationProvider;
  mediaPicker: MediaPicker;
  network: NetworkMonitor;
  permissions: PermissionService;
  secureStore: SecureStore;
  views: NativeViews;
}
