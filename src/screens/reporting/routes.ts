import type { RecordType } from '../../database/tables';
import type { DisplayedFile } from '../../hooks/useAttachmentUri';
import { StorageScreen } from '../sync/StorageScreen';
import { NewUpdateScreen } from './NewUpdateScreen';
import { PhotoViewerScreen } from './PhotoViewerScreen';
import { RecordDetailScreen } from './RecordDetailScreen';
import { ResultFormScreen } from './ResultFormScreen';

interface ReportFormParams {
  activityId: string;
  /** Without it, the form resumes the activity's latest draft or starts empty. */
  draftId?: string;
  correctedRecordId?: string;
}

export type ReportingRoutes = {
  NewUpdate: ReportFormParams;
  ResultForm: ReportFormParams;
  RecordDetail: { recordId: string; recordType: RecordType };
  PhotoViewer: { photos: DisplayedFile[]; initialIndex: number };
  Storage: undefined;
};

export const reportingScreens = {
  NewUpdate: NewUpdateScreen,
  ResultForm: ResultFormScreen,
  RecordDetail: RecordDetailScreen,
  PhotoViewer: PhotoViewerScreen,
  Storage: StorageScreen,
};
