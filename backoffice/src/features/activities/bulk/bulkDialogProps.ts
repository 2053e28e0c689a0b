export interface BulkDialogProps {
  activityIds: string[];
  /** Set when all the activities are known to belong to one project. */
  projectId?: string;
  onDone: () => void;
  onClose: () => void;
}
