import { ChangeTeamDialog } from './ChangeTeamDialog';
import { ChangeTemplateDialog } from './ChangeTemplateDialog';
import { DeleteDraftsDialog } from './DeleteDraftsDialog';
import { DuplicateDialog } from './DuplicateDialog';
import { MoveDatesDialog } from './MoveDatesDialog';
import { ReleaseDialog } from './ReleaseDialog';

export const BULK_DIALOGS = {
  changeTeam: ChangeTeamDialog,
  changeTemplate: ChangeTemplateDialog,
  moveDates: MoveDatesDialog,
  duplicate: DuplicateDialog,
  deleteDrafts: DeleteDraftsDialog,
  release: ReleaseDialog,
};

export type BulkAction = keyof typeof BULK_DIALOGS;
