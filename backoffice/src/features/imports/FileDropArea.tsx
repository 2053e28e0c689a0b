import { Button, FileButton, Stack, Text, ThemeIcon } from '@mantine/core';
import { mdiFileTableOutline, mdiTrayArrowUp } from '@mdi/js';
import { spacing } from '@waypost/design-tokens';
import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROW_COUNT } from '@waypost/domain';
import { useRef, useState, type DragEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import classes from './imports.module.css';

interface FileDropAreaProps {
  fileName?: string;
  onChoose: (file: File) => void;
}

export function FileDropArea({ fileName, onChoose }: FileDropAreaProps) {
  const { t } = useTranslation();
  const [isDragging, setIsDragging] = useState(false);
  const resetInput = useRef<() => void>(null);

  function chooseFile(file: File | null | undefined) {
    if (file) {
      onChoose(file);
    }
    // Without a reset, choosing the corrected file of the same name would fire no change.
    resetInput.current?.();
  }

  function handleDrag(event: DragEvent) {
    event.preventDefault();
    setIsDragging(event.type === 'dragover');
    if (event.type === 'drop') {
      chooseFile(event.dataTransfer.files[0]);
    }
  }

  return (
    <Stack
      align="center"
      gap="sm"
      className={classes.dropArea}
      mod={{ dragging: isDragging }}
      onDragOver={handleDrag}
      onDragLeave={handleDrag}
      onDrop={handleDrag}
    >
      <ThemeIcon variant="light" color="info" size={spacing.xxxl} radius="xl">
        <Icon
          path={fileName ? mdiFileTableOutline : mdiTrayArrowUp}
          size="lg"
        />
      </ThemeIcon>
      <Text fw={600} role="status" dir="auto">
        {fileName ?? t('imports.file.drop')}
      </Text>
      <FileButton
        accept=".csv,.tsv,.txt,.xlsx"
        resetRef={resetInput}
        onChange={chooseFile}
      >
        {props => (
          <Button variant="default" {...props}>
            {t(fileName ? 'imports.file.replace' : 'imports.file.choose')}
          </Button>
        )}
      </FileButton>
      <Text c="dimmed" size="xs">
        {t('imports.file.limits', {
          megabytes: MAX_IMPORT_MEGABYTES,
          rows: MAX_IMPORT_ROW_COUNT,
        })}
      </Text>
    </Stack>
  );
}
