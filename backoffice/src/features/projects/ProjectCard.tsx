import { Anchor, Box, Group, Paper, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import type { Schemas } from '../../api/client';
import { HoursProgress } from './HoursProgress';
import classes from './ProjectCard.module.css';
import { ProjectPeriod } from './ProjectPeriod';
import { StatusCountChips } from './StatusCountChips';

interface ProjectCardProps {
  project: Schemas['ProjectWithProgress'];
  menu: ReactNode;
}

export function ProjectCard({ project, menu }: ProjectCardProps) {
  return (
    <Paper component="article" withBorder p="lg" className={classes.card}>
      <Group justify="space-between" align="flex-start" wrap="nowrap" gap="sm">
        <Box miw={0}>
          <Title order={2} lineClamp={2}>
            <Anchor
              component={Link}
              to={`/projects/${project.id}`}
              className={classes.link}
              inherit
              c="inherit"
              underline="never"
            >
              <bdi>{project.name}</bdi>
            </Anchor>
          </Title>
          <Text c="dimmed">
            <ProjectPeriod project={project} />
          </Text>
        </Box>
        {menu}
      </Group>
      <Text c="neutral" lineClamp={2} mih="2lh">
        <bdi>{project.description}</bdi>
      </Text>
      <HoursProgress progress={project.progress} />
      <StatusCountChips statusCounts={project.progress.statusCounts} />
    </Paper>
  );
}
