import type { Tone } from '@waypost/design-tokens';
import type { ReactNode } from 'react';
import { Icon } from './Icon';
import classes from './ToneChip.module.css';

interface ToneChipProps {
  tone: Tone;
  icon?: string;
  children: ReactNode;
}

export function ToneChip({ tone, icon, children }: ToneChipProps) {
  return (
    <span
      className={classes.chip}
      style={{
        color: `var(--tone-${tone}-text)`,
        background: `var(--tone-${tone}-background)`,
      }}
    >
      {icon && <Icon path={icon} size="xs" />}
      {children}
    </span>
  );
}
