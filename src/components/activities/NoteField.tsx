import { MAX_NOTE_LENGTH } from '@waypost/domain';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { TextField } from '../ui/TextField';

interface NoteFieldProps {
  note: string;
  onChange: (note: string) => void;
}

export function NoteField({ note, onChange }: NoteFieldProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <TextField
      multiline
      label={t('activities.note')}
      detail={`${formatNumber(note.length)} / ${formatNumber(MAX_NOTE_LENGTH)}`}
      maxLength={MAX_NOTE_LENGTH}
      value={note}
      onChangeText={onChange}
    />
  );
}
