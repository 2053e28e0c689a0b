import { api } from '../../api/client';

const STEPS = [
  { name: 'project', flag: 'hasProject', path: '/projects?project=new' },
  { name: 'team', flag: 'hasTeam', path: '/teams?team=new' },
  { name: 'activity', flag: 'hasActivity', path: '/activities?activity=new' },
  {
    name: 'release',
    flag: 'hasReleasedActivity',
    path: '/activities?status=draft',
  },
  { name: 'code', flag: 'hasAccessCode', path: '/teams?tab=people' },
] as const;

/** `nextStep` is undefined once every step is done, and while the state is unknown. */
export function useOnboardingSteps() {
  const { data, isPending } = api.useQuery('get', '/admin/onboarding');
  const steps = data
    ? STEPS.map((step, index) => ({
        ...step,
        number: index + 1,
        isDone: data[step.flag],
      }))
    : [];
  return { steps, nextStep: steps.find(({ isDone }) => !isDone), isPending };
}
