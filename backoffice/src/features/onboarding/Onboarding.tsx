import {
  Box,
  Button,
  Text,
  ThemeIcon,
  Title,
  VisuallyHidden,
} from '@mantine/core';
import { mdiCheck } from '@mdi/js';
import { spacing } from '@waypost/design-tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Icon } from '../../components/Icon';
import { RowsSkeleton } from '../../components/Skeletons';
import { useFormatters } from '../../hooks/useFormatters';
import classes from './Onboarding.module.css';
import { useOnboardingSteps } from './useOnboardingSteps';

/** An empty page's content: the first steps until the organisation has taken them all, then `fallback`. */
export function Onboarding({ fallback }: { fallback: ReactNode }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { steps, nextStep, isPending } = useOnboardingSteps();
  if (isPending) {
    return <RowsSkeleton />;
  }
  if (!nextStep) {
    return fallback;
  }
  return (
    <div className={classes.checklist}>
      <Title order={2} fz="lg" px="lg">
        {t('onboarding.title')}
      </Title>
      <Text c="dimmed" px="lg" mt="xs">
        {t('onboarding.description')}
      </Text>
      <ol className={classes.steps}>
        {steps.map(step => {
          const { name, isDone } = step;
          const isNext = step === nextStep;
          const pendingColor = isNext ? 'primary' : 'neutral';
          return (
            <li
              key={name}
              className={classes.step}
              aria-current={isNext ? 'step' : undefined}
            >
              <ThemeIcon
                radius="xl"
                size={spacing.xxl}
                fw={600}
                variant={isNext ? 'filled' : 'light'}
                color={isDone ? 'success' : pendingColor}
                aria-hidden
              >
                {isDone ? <Icon path={mdiCheck} /> : formatNumber(step.number)}
              </ThemeIcon>
              <Box flex={1}>
                <Text fw={600}>
                  {t(`onboarding.${name}.title`)}
                  {isDone && (
                    <VisuallyHidden> {t('onboarding.done')}</VisuallyHidden>
                  )}
                </Text>
                <Text c={isNext ? 'neutral' : 'dimmed'}>
                  {t(`onboarding.${name}.hint`)}
                </Text>
              </Box>
              {isNext && (
                <Button component={Link} to={step.path}>
                  {t(`onboarding.${name}.action`)}
                </Button>
              )}
            </li>
          );
        })}
      </ol>
    </div>
  );
}
