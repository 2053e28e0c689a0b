import type {
  ActivityStatus,
  CalendarDate,
  ErrorCode,
  UserRole,
} from '@waypost/domain';
import type { Generated } from 'kysely';

/** Timestamps are ISO strings in UTC. A column whose name ends in `Json` holds JSON text. */
type SqlBoolean = 0 | 1;

export type RecordType =
  'time_entry' | 'update' | 'result' | 'activity_start' | 'completion_request';

export type FailureCause = 'retry_exhausted' | 'rejected';

interface RecordColumns {
  id: string;
  activityId: string;
  userId: string;
  createdAt: string;
}

interface VoidableRecordColumns extends RecordColumns {
  voidedAt: string | null;
  voidReason: string | null;
}

export interface Tables {
  activities: {
    id: string;
    projectId: string;
    teamId: string;
    templateId: string | null;
    title: string;
    description: string;
    locationName: string;
    lat: number | null;
    lng: number | null;
    startDate: CalendarDate;
    plannedHours: number | null;
    /** The server's status. Screens advance it by the user's queued records. */
    status: ActivityStatus;
    sendBackReason: string | null;
    completedAt: string | null;
    /** `normalizeSearchText` of the title. */
    searchText: string;
    /** 0 once the activity has left the user's scope. The row stays for the user's own records. */
    isVisible: SqlBoolean;
  };
  activityTotals: {
    activityId: string;
    otherUserMinutes: number;
    otherUserResultCount: number;
  };
  projects: {
    id: string;
    name: string;
    description: string;
    searchText: string;
  };
  teams: { id: string; name: string; leaderId: string; memberIdsJson: string };
  users: { id: string; displayName: string; role: UserRole };
  /** One row per version. */
  templates: {
    id: string;
    version: number;
    name: string;
    declarationText: string | null;
    declarationTranslationsJson: string;
    fieldsJson: string;
  };
  timeEntries: VoidableRecordColumns & {
    date: CalendarDate;
    minutes: number;
    note: string;
    enteredById: string | null;
    entryReason: string | null;
  };
  updates: VoidableRecordColumns & {
    body: string;
    attachmentIdsJson: string;
    declarationAccepted: SqlBoolean;
    declarationText: string | null;
    lat: number | null;
    lng: number | null;
  };
  results: VoidableRecordColumns & {
    templateId: string;
    templateVersion: number;
    valuesJson: string;
  };
  statusRequests: RecordColumns & {
    type: 'activity_start' | 'completion_request';
    note: string;
  };
  attachments: RecordColumns & {
    /** The id of the update or result. */
    recordId: string;
    fileName: string;
    mime: string;
    bytes: number;
    sha256: string;
    /** A `FileStore` path, or null when the file is not on this phone. */
    localPath: string | null;
    remoteKey: string | null;
  };
  /** Records that the server has not acknowledged. An attachment's metadata is pushed with its record. */
  outbox: {
    sequence: Generated<number>;
    recordId: string;
    recordType: RecordType;
    activityId: string;
    attemptCount: Generated<number>;
    /** How many refusals of the record the phone has received. A requeue keeps it. */
    rejectionCount: Generated<number>;
    /** Null while the record is pending. */
    failureCause: FailureCause | null;
    errorCode: ErrorCode | null;
  };
  /** Files that the server has not acknowledged. One is sent after its record has left the outbox. */
  uploads: {
    sequence: Generated<number>;
    attachmentId: string;
    recordId: string;
    activityId: string;
    attemptCount: Generated<number>;
    failureCause: FailureCause | null;
    errorCode: ErrorCode | 'file_missing' | null;
    /** 1 after "Send now" on a video that waits for Wi-Fi. */
    isCellularAllowed: Generated<SqlBoolean>;
  };
  drafts: {
    id: string;
    activityId: string;
    type: 'time_entry' | 'update' | 'result';
    contentJson: string;
    updatedAt: string;
  };
  /** At most one row. */
  timers: { activityId: string; startedAt: string; stoppedAt: string | null };
  syncState: { key: string; value: string };
}
