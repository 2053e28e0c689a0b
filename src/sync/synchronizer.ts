import type { StoreApi } from 'zustand/vanilla';
import type { PullPage, SignedInUser, TokenPair } from '../api/types';
import type { Database } from '../database/connection';
import type { Services } from '../services';

export interface SyncStatus {
  isSyncing: boolean;
  /** The server refused the refresh token. Nothing is sent until the user signs in again. */
  isSessionExpired: boolean;
  /** The phone's clock is far from the server's. */
  isClockWrong: boolean;
  isStorageFull: boolean;
  /** The end of the last complete pull, or null before the first one. */
  lastSyncAt: string | null;
  activeUpload: { attachmentId: string; sentBytes: number } | null;
}

export interface UserProfile extends Partial<
  Pick<SignedInUser, 'displayName' | 'role'>
> {
  organisation: PullPage['organisation'];
}

export interface SynchronizerOptions {
  database: Database;
  services: Omit<Services, 'views'>;
  serverUrl: string;
  userId: string;
  tokens: TokenPair;
  isVideoWifiOnly: () => boolean;
  /** Persists a refreshed pair. */
  saveTokens: (tokens: TokenPair) => Promise<void>;
  /** Receives the server's current details of the user after each pull, changed or not. */
  saveProfile: (profile: UserProfile) => Promise<void>;
  /** Rows that screens display have changed. */
  onDataChange: () => void;
  /** A request was answered with a 5xx. */
  onServerError: () => void;
  /** A coordinator deactivated the user or signed this phone out. */
  onSessionRevoked: () => void;
}

export interface Synchronizer {
  status: StoreApi<SyncStatus>;
  /** Subscribes to the triggers and runs a first cycle. */
  start: () => void;
  /** Aborts requests, and resolves when no loop uses the database any more. */
  stop: () => Promise<void>;
  /** The trigger after a save. It does not shorten a retry delay. */
  requestSync: () => void;
  /** The user's trigger: requeues what ran out of retries, and resolves after the push and the pull. Never rejects. */
  syncNow: () => Promise<void>;
  /** Resolves when neither loop is running. Work that waits for a retry delay is not awaited. */
  waitUntilIdle: () => Promise<void>;
  /** Requeues a failed record together with its files. */
  retryRecord: (recordId: string) => Promise<void>;
  /** Requeues a failed file, or sends a video that waits for Wi-Fi. */
  retryUpload: (attachmentId: string) => Promise<void>;
  /** Fetches a file that is not on this phone, and resolves to its `FileStore` path. */
  downloadAttachment: (
    attachmentId: string,
    size: 'thumbnail' | 'original',
  ) => Promise<string>;
}
