import { Box, Button, Group, Paper, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useOnboardingSteps } from './useOnboardingSteps';

/** Continues the first steps on a page that is no longer empty. */
export function NextStepBanner() {
  const { t } = useTranslation();
  const { steps, nextStep } = useOnboardingSteps();
  if (!nextStep) {
    return null;
  }
  const { name, number, path } = nextStep;
  return (
    <Paper bg="var(--color-primaryContainer)" px="lg" py="md" mb="lg">
      <Group gap="md">
        <Box flex="1 1 30ch">
          <Text fw={600} c="info">
            {t('onboarding.nextStep', {
              number,
              total: steps.length,
              title: t(`onboarding.${name}.title`),
            })}
          </Text>
          <Text c="neutral">{t(`onboarding.${name}.hint`)}</Text>
        </Box>
        <Button component={Link} to={path} variant="default" size="xs">
          {t(`onboarding.${name}.action`)}
        </Button>
      </Group>
    </Paper>
  );
}
