import { Box, Checkbox, Group, Text } from '@mantine/core';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/client';
import { useFormatters } from '../../../hooks/useFormatters';
import classes from './projectReport.module.css';
import type { ReportDraft } from './useReportDraft';

interface UpdateChoiceProps {
  update: Schemas['ReportUpdate'];
  draft: ReportDraft;
  limits: { maxUpdateCount: number; maxPhotoCount: number };
}

export function UpdateChoice({ update, draft, limits }: UpdateChoiceProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const checkboxId = useId();
  const isSelected = draft.updateIds.includes(update.id);
  const isDisabled =
    !isSelected && draft.updateIds.length >= limits.maxUpdateCount;
  const isPhotoLimitReached = draft.photoIds.length >= limits.maxPhotoCount;
  return (
    <li className={classes.update} data-selected={isSelected || undefined}>
      <Checkbox
        id={checkboxId}
        checked={isSelected}
        disabled={isDisabled}
        onChange={() => draft.toggleUpdate(update, limits.maxPhotoCount)}
      />
      <Box component="label" htmlFor={checkboxId} className={classes.text}>
        <Text span display="block" fw={600}>
          <bdi>{update.activityTitle}</bdi>
        </Text>
        <Text span display="block" size="xs" c="dimmed">
          <bdi>{update.authorName}</bdi> · {formatDate(update.date)}
        </Text>
        <Text span lineClamp={3}>
          <bdi>{update.body}</bdi>
        </Text>
      </Box>
      <Group gap="sm" justify="flex-end" maw="50%">
        {update.photoIds.map((id, index) => {
          const isPhotoSelected = draft.photoIds.includes(id);
          return (
            <label key={id} className={classes.photo}>
              <img src={`/media/${id}?size=thumbnail`} alt="" loading="lazy" />
              <Checkbox
                size="xs"
                className={classes.photoCheckbox}
                aria-label={t('reports.project.photo', {
                  number: index + 1,
                  title: update.activityTitle,
                })}
                checked={isPhotoSelected}
                disabled={
                  isDisabled || (isPhotoLimitReached && !isPhotoSelected)
                }
                onChange={() => draft.togglePhoto(update.id, id)}
              />
            </label>
          );
        })}
      </Group>
    </li>
  );
}
